import {
	createApiClient,
	createUniqueEmail,
	requestSignInCode,
	signInUser,
} from '../../../../test/support/apiUsers.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { deleteExpiredCredentials } from '../deleteExpiredCredentials.js';

let server;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(() =>
	server.pool.query('TRUNCATE sign_in_codes, passkey_challenges, sessions, rate_limits'),
);
afterAll(() => server.stop());

async function createRevokedSession() {
	const apiUser = await signInUser(server);
	const [session] = (await apiUser.get('/sessions')).body.sessions;
	await apiUser.post(`/sessions/${session.id}/revoke`);
}

async function runJobAfter(duration) {
	const clock = createManualClock();
	clock.advance(duration);
	await deleteExpiredCredentials({ pool: server.pool, clock });
}

async function countRows(table) {
	return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
}

const requestChallenge = () => createApiClient(server).post('/auth/passkey/challenge');

describe.each([
	{
		name: 'a sign-in code',
		table: 'sign_in_codes',
		createRow: () => requestSignInCode(server, createUniqueEmail()),
		validAge: { minutes: 5 },
		expiredAge: { minutes: 10 },
	},
	{
		name: 'a passkey challenge',
		table: 'passkey_challenges',
		createRow: requestChallenge,
		validAge: { minutes: 2 },
		expiredAge: { minutes: 5 },
	},
	{
		name: 'a rate-limit count',
		table: 'rate_limits',
		createRow: requestChallenge,
		validAge: { minutes: 10 },
		expiredAge: { minutes: 15 },
	},
	{
		name: 'an unused session',
		table: 'sessions',
		createRow: () => signInUser(server),
		validAge: { days: 29 },
		expiredAge: { days: 31 },
	},
	{
		name: 'a revoked session',
		table: 'sessions',
		createRow: createRevokedSession,
		validAge: { days: 364 },
		expiredAge: { days: 366 },
	},
])('$name', ({ table, createRow, validAge, expiredAge }) => {
	test('is kept until it expires', async () => {
		await createRow();

		await runJobAfter(validAge);

		expect(await countRows(table)).toBe(1);
	});

	test('is deleted once it has expired', async () => {
		await createRow();

		await runJobAfter(expiredAge);

		expect(await countRows(table)).toBe(0);
	});
});
