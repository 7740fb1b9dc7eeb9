import nodemailer from 'nodemailer';
import { HttpError } from '../http/HttpError.js';

// Shorter than the app's request timeout, so that the user is told that the mail was not sent.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
	const transport = nodemailer.createTransport({
		url: smtpUrl,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});

	async function sendMail({ to, subject, text, html }) {
		try {
			await transport.sendMail({ from: mailFrom, to, subject, text, html });
		} catch (cause) {
			throw new HttpError(503, 'mail_not_sent', 'The SMTP server did not accept the message', {
				cause,
			});
		}
	}

	return { sendMail };
}
