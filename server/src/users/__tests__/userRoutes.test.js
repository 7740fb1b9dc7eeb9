import { signInUser } from '../../../../test/support/apiUsers.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;

beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

test('saves a trimmed profile', async () => {
	const apiUser = await signInUser(server, { displayName: null });

	await apiUser.patch('/me', { displayName: '  Inès O’Brien ', profession: 'nurse' });

	const { body } = await apiUser.get('/me');
	expect(body.user).toMatchObject({ displayName: 'Inès O’Brien', profession: 'nurse' });
});

test('keeps a field that the update omits', async () => {
	const apiUser = await signInUser(server, { displayName: 'Inès' });

	const { body } = await apiUser.patch('/me', { profession: 'midwife' });

	expect(body.user).toMatchObject({ displayName: 'Inès', profession: 'midwife' });
});

test('ignores an e-mail address in the update', async () => {
	const apiUser = await signInUser(server);

	const { body } = await apiUser.patch('/me', { email: 'other@example.test' });

	expect(body.user.email).toBe(apiUser.user.email);
});

test.each([
	['displayName: required', { displayName: '   ' }],
	['displayName: too_long', { displayName: 'a'.repeat(81) }],
	['displayName: invalid_characters', { displayName: 'In\u0000ès' }],
	['profession: required', { profession: 'astronaut' }],
])('answers 400 with "%s"', async (message, profile) => {
	const apiUser = await signInUser(server);

	const response = await apiUser.patch('/me', profile);

	expect(response).toMatchObject({ status: 400, body: { error: { message } } });
});
