import { SESSION_IDLE_TIMEOUT_DAYS } from '@curvalis/domain/security/sessionTimeout';
import { createApiClient, signInUser } from '../../../../test/support/apiUsers.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { startTestServer } from '../../../../test/support/testServer.js';

const UNAUTHENTICATED = { status: 401, body: { error: { code: 'unauthenticated' } } };

const clock = createManualClock();
let server;

beforeAll(async () => {
	server = await startTestServer({ clock });
});
afterAll(() => server.stop());

async function readSessionRow({ user }) {
	const { rows } = await server.pool.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);
	return rows[0];
}

test('rejects a request without a token', async () => {
	expect(await createApiClient(server).get('/me')).toMatchObject(UNAUTHENTICATED);
});

test('rejects an unknown token', async () => {
	expect(await createApiClient(server, 'unknown').get('/me')).toMatchObject(UNAUTHENTICATED);
});

test('stores a hash in place of the token', async () => {
	const apiUser = await signInUser(server);

	const { token_hash: tokenHash } = await readSessionRow(apiUser);

	expect([tokenHash.toString(), tokenHash.toString('base64url')]).not.toContain(apiUser.token);
});

test('stores the device name given at sign-in', async () => {
	const apiUser = await signInUser(server, { deviceName: 'Pixel 9' });

	expect(await readSessionRow(apiUser)).toMatchObject({ device_name: 'Pixel 9' });
});

test('rejects a token after sign-out', async () => {
	const apiUser = await signInUser(server);

	await apiUser.post('/auth/sign-out').expect(204);

	expect(await apiUser.get('/me')).toMatchObject(UNAUTHENTICATED);
});

test('keeps the other sessions of a user who signs out', async () => {
	const phone = await signInUser(server);
	const tablet = await signInUser(server, { email: phone.user.email });

	await phone.post('/auth/sign-out');

	expect((await tablet.get('/me')).status).toBe(200);
});

test('responds with session_revoked to a revoked session', async () => {
	const apiUser = await signInUser(server);
	await server.pool.query('UPDATE sessions SET revoked_at = now() WHERE user_id = $1', [
		apiUser.user.id,
	]);

	const response = await apiUser.get('/me');

	expect(response).toMatchObject({ status: 401, body: { error: { code: 'session_revoked' } } });
});

test('expires a session that is unused for longer than the idle timeout', async () => {
	const apiUser = await signInUser(server);

	clock.advance({ days: SESSION_IDLE_TIMEOUT_DAYS + 1 });

	expect(await apiUser.get('/me')).toMatchObject(UNAUTHENTICATED);
});

test('restarts the idle timeout when a session is used', async () => {
	const apiUser = await signInUser(server);
	clock.advance({ days: SESSION_IDLE_TIMEOUT_DAYS - 1 });
	await apiUser.get('/me');

	clock.advance({ days: SESSION_IDLE_TIMEOUT_DAYS - 1 });

	expect((await apiUser.get('/me')).status).toBe(200);
});
