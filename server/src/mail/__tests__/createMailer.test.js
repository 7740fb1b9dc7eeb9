import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createApiClient } from '../../../../test/support/apiUsers.js';
import { findLatestCode } from '../../../../test/support/mailbox.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { createLogger } from '../../createLogger.js';
import { createMailer } from '../createMailer.js';

const REFUSED_EMAIL = 'refused@example.test';
const messages = [];
let server;

const smtpServer = new SMTPServer({
	disabledCommands: ['AUTH', 'STARTTLS'],
	disableReverseLookup: true,
	onRcptTo({ address }, session, callback) {
		callback(address === REFUSED_EMAIL ? new Error('Mailbox unavailable') : null);
	},
	async onData(stream, session, callback) {
		const { to, text } = await simpleParser(stream);
		messages.push({ to: to.text, text });
		callback();
	},
});

beforeAll(async () => {
	const listener = smtpServer.listen(0, '127.0.0.1');
	await once(listener, 'listening');
	const mailer = createMailer({
		smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
		mailFrom: 'no-reply@curvalis.test',
	});
	server = await startTestServer({ mailer, logger: createLogger({ level: 'silent' }) });
});
afterAll(async () => {
	await server.stop();
	await new Promise((resolve) => smtpServer.close(resolve));
});

test('signs in with the code that arrives over SMTP', async () => {
	const email = 'ana@example.test';
	const anonymous = createApiClient(server);
	await anonymous.post('/auth/request', { email });

	const response = await anonymous.post('/auth/verify', {
		email,
		code: findLatestCode(messages, email),
	});

	expect(response).toMatchObject({ status: 200, body: { user: { email } } });
});

test('responds with 503 when the SMTP server refuses the message', async () => {
	const response = await createApiClient(server).post('/auth/request', { email: REFUSED_EMAIL });

	expect(response).toMatchObject({ status: 503, body: { error: { code: 'mail_not_sent' } } });
});
