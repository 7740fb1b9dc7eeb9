import { SESSION_IDLE_TIMEOUT_DAYS } from '@curvalis/domain/security/sessionTimeout';
import { signInUser } from '../../../../test/support/apiUsers.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { startTestServer } from '../../../../test/support/testServer.js';

const SESSION_REVOKED = { status: 401, body: { error: { code: 'session_revoked' } } };

const clock = createManualClock();
let server;
let tablet;
let phone;

beforeAll(async () => {
	server = await startTestServer({ clock });
});
beforeEach(async () => {
	tablet = await signInUser(server, { deviceName: 'iPad Air' });
	clock.advance({ days: 1 });
	phone = await signInUser(server, { email: tablet.user.email, deviceName: 'Pixel 9' });
});
afterAll(() => server.stop());

async function listSessions(apiUser) {
	return (await apiUser.get('/sessions').expect(200)).body.sessions;
}

async function getRevocationPath(apiUser) {
	const { id } = (await listSessions(apiUser)).find(({ isCurrent }) => isCurrent);
	return `/sessions/${id}/revoke`;
}

test('lists the sessions of the user, most recently used first', async () => {
	expect(await listSessions(phone)).toMatchObject([
		{ deviceName: 'Pixel 9', isCurrent: true },
		{ deviceName: 'iPad Air', isCurrent: false },
	]);
});

test('omits an expired session from the list', async () => {
	clock.advance({ days: SESSION_IDLE_TIMEOUT_DAYS - 1 });

	expect(await listSessions(phone)).toMatchObject([{ deviceName: 'Pixel 9' }]);
});

test('omits a revoked session from the list', async () => {
	await phone.post(await getRevocationPath(tablet));

	expect(await listSessions(phone)).toMatchObject([{ deviceName: 'Pixel 9' }]);
});

test('responds with session_revoked to a device that was signed out remotely', async () => {
	await phone.post(await getRevocationPath(tablet)).expect(204);

	expect(await tablet.get('/sync')).toMatchObject(SESSION_REVOKED);
});

test('accepts a repeated revocation, as after a lost response', async () => {
	const path = await getRevocationPath(tablet);
	await phone.post(path);

	expect((await phone.post(path)).status).toBe(204);
});

test('does not revoke the session of another user', async () => {
	const otherUser = await signInUser(server);

	await otherUser.post(await getRevocationPath(tablet)).expect(404);

	expect((await tablet.get('/me')).status).toBe(200);
});

test('revokes every session of the user except the current one', async () => {
	await phone.post('/sessions/revoke-others').expect(204);

	expect(await tablet.get('/me')).toMatchObject(SESSION_REVOKED);
	expect((await phone.get('/me')).status).toBe(200);
});
