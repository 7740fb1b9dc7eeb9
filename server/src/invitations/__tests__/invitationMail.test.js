import { jest } from '@jest/globals';
import { createSpace, createUniqueEmail, signInUser } from '../../../../test/support/apiUsers.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { createLogger } from '../../createLogger.js';
import { HttpError } from '../../http/HttpError.js';
import {
	MAX_DAILY_MAILS_PER_RECIPIENT,
	MAX_DAILY_MAILS_PER_SENDER,
} from '../createInvitationSender.js';

let server;
let email;

beforeAll(async () => {
	server = await startTestServer({ logger: createLogger({ level: 'silent' }) });
});
beforeEach(() => {
	email = createUniqueEmail();
});
afterAll(() => server.stop());

async function createSender({ spaceName, displayName } = {}) {
	const owner = await signInUser(server, { displayName });
	const path = `/spaces/${(await createSpace(owner, spaceName)).id}/invitations`;
	return {
		owner,
		postInvitation: (address = email) =>
			owner.post(path, { email: address, role: 'member', permissions: {} }),
		resendInvitation: ({ id }) => owner.post(`${path}/${id}/resend`),
	};
}

const listMails = () => server.mailbox.messages.filter(({ to }) => to === email);

test("the mail names the space and the inviter's verified address", async () => {
	const { owner, postInvitation } = await createSender();

	await postInvitation();

	expect(listMails()[0].text).toContain(
		`Dr Alex Martin (${owner.user.email}) has invited you to the space “Clinic A”`,
	);
});

test('markup in a name is escaped in the HTML part', async () => {
	const { postInvitation } = await createSender({
		spaceName: '<a href="x">A</a>',
		displayName: '<b>',
	});

	await postInvitation();

	const [{ html }] = listMails();
	expect(html).toContain('&lt;a href=&quot;x&quot;&gt;A&lt;/a&gt;');
	expect(html).not.toMatch(/<(a|b)\b/);
});

test('a resend past the daily limit for one address gets 429 and sends nothing', async () => {
	const { postInvitation, resendInvitation } = await createSender();
	const { invitation } = (await postInvitation()).body;
	for (let count = 1; count < MAX_DAILY_MAILS_PER_RECIPIENT; count += 1) {
		await resendInvitation(invitation);
	}

	await resendInvitation(invitation).expect(429);

	expect(listMails()).toHaveLength(MAX_DAILY_MAILS_PER_RECIPIENT);
});

test('one sender at the limit for an address does not block another', async () => {
	const [firstSender, secondSender] = [await createSender(), await createSender()];
	for (let count = 0; count <= MAX_DAILY_MAILS_PER_RECIPIENT; count += 1) {
		await firstSender.postInvitation();
	}

	await secondSender.postInvitation().expect(201);
});

test("an invitation past the sender's daily limit gets 429", async () => {
	const { owner, postInvitation } = await createSender();
	await postInvitation();
	await server.pool.query('UPDATE rate_limits SET points = $2 WHERE key = $1', [
		`invitation_mails_per_sender:${owner.user.id}`,
		MAX_DAILY_MAILS_PER_SENDER,
	]);

	await postInvitation(createUniqueEmail()).expect(429);
});

test('an invitation whose mail fails is reported, and can still be answered', async () => {
	const { postInvitation } = await createSender();
	const mailError = new HttpError(503, 'mail_not_sent', 'The SMTP server refused the message');
	jest.spyOn(server.mailbox, 'sendMail').mockRejectedValueOnce(mailError);

	await postInvitation().expect(503);

	const colleague = await signInUser(server, { email });
	expect((await colleague.get('/invitations')).body.invitations).toHaveLength(1);
});
