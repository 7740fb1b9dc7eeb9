import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on a free loopback port. It delivers nothing: each message is appended to
 * `messages` as `{ to, subject, text, code, receivedAt }` and passed to `onMessage`.
 */
export async function startInbox({ onMessage } = {}) {
	const messages = [];

	async function receiveMessage(stream) {
		const { to, subject, text } = await simpleParser(stream);
		const code = text.match(/\b\d{6}\b/)?.[0];
		const message = { to: to.value[0].address, subject, text, code, receivedAt: new Date() };
		messages.push(message);
		onMessage?.(message);
	}

	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		onData: (stream, _session, callback) => receiveMessage(stream).then(callback, callback),
	});
	const listener = smtpServer.listen(0, '127.0.0.1');
	await once(listener, 'listening');

	return {
		smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
		messages,
		stop: () => new Promise((resolve) => smtpServer.close(resolve)),
	};
}
