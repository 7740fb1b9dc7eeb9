import {
	createApiClient,
	createUniqueEmail,
	requestSignInCode,
	signInUser,
} from '../../../../test/support/apiUsers.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { startServerProcess } from '../../../../test/support/serverProcess.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import {
	MAX_CODE_REQUESTS_PER_EMAIL,
	MAX_SIGN_IN_REQUESTS_PER_IP,
	MAX_VERIFICATIONS_PER_EMAIL,
} from '../signInLimits.js';

const INVALID_CODE = { status: 401, body: { error: { code: 'invalid_code' } } };
const RATE_LIMITED = { status: 429, body: { error: { code: 'rate_limited' } } };

const clock = createManualClock();
let server;
let anonymous;
let email;

beforeAll(async () => {
	server = await startTestServer({ clock, environment: { TRUSTED_PROXIES: '127.0.0.1' } });
	anonymous = createApiClient(server);
});
beforeEach(() => {
	email = createUniqueEmail();
});
afterAll(() => server.stop());

function runConcurrently(count, callback) {
	return Promise.all(Array.from({ length: count }, callback));
}

function verifyCode(code) {
	return anonymous.post('/auth/verify', { email, code });
}

function getWrongCode(validCode) {
	return validCode === '000000' ? '111111' : '000000';
}

function submitWrongCodes(count, validCode) {
	return runConcurrently(count, () => verifyCode(getWrongCode(validCode)));
}

describe('accounts', () => {
	test('creates an account without a profile on the first sign-in', async () => {
		const response = await verifyCode(await requestSignInCode(server, email));

		expect(response.body).toMatchObject({
			token: expect.any(String),
			user: { email, displayName: null, profession: null },
		});
	});

	test('opens the same account whatever the case of the address', async () => {
		const first = await signInUser(server, { email });

		const second = await signInUser(server, { email: email.toUpperCase() });

		expect(second.user.id).toBe(first.user.id);
	});

	test.each(['', 'ana', 'ana@example.test, eve@example.test', 'ana@example.test\nBcc: eve'])(
		'rejects the address %j',
		async (invalidEmail) => {
			const response = await anonymous.post('/auth/request', { email: invalidEmail });

			expect(response).toMatchObject({
				status: 400,
				body: { error: { code: 'validation_failed' } },
			});
		},
	);
});

describe('codes', () => {
	test('rejects a wrong code', async () => {
		const [response] = await submitWrongCodes(1, await requestSignInCode(server, email));

		expect(response).toMatchObject(INVALID_CODE);
	});

	test('rejects a code that was sent to another address', async () => {
		const code = await requestSignInCode(server, createUniqueEmail());

		expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
	});

	test('accepts a code only once among concurrent requests', async () => {
		const code = await requestSignInCode(server, email);

		const responses = await runConcurrently(3, () => verifyCode(code));

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
	});

	test('accepts a code just before 10 minutes', async () => {
		const code = await requestSignInCode(server, email);

		clock.advance({ minutes: 9, seconds: 59 });

		expect((await verifyCode(code)).status).toBe(200);
	});

	test('rejects a code after 10 minutes', async () => {
		const code = await requestSignInCode(server, email);

		clock.advance({ minutes: 10 });

		expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
	});

	test('rejects a code after a newer one was sent', async () => {
		const replacedCode = await requestSignInCode(server, email);

		await requestSignInCode(server, email);

		expect(await verifyCode(replacedCode)).toMatchObject(INVALID_CODE);
	});

	test('accepts the right code on the fifth attempt', async () => {
		const code = await requestSignInCode(server, email);

		await submitWrongCodes(4, code);

		expect((await verifyCode(code)).status).toBe(200);
	});

	test('rejects the right code on the sixth attempt', async () => {
		const code = await requestSignInCode(server, email);

		await submitWrongCodes(5, code);

		expect(await verifyCode(code)).toMatchObject(INVALID_CODE);
	});

	test('stores a hash in place of the code', async () => {
		const code = await requestSignInCode(server, email);

		const { rows } = await server.pool.query(
			'SELECT code_hash FROM sign_in_codes WHERE email = $1',
			[email],
		);

		expect(rows[0].code_hash.includes(code)).toBe(false);
	});
});

describe('rate limits', () => {
	function requestCodeFrom(ip) {
		return anonymous.post('/auth/request', { email }).set('X-Forwarded-For', ip);
	}

	function exhaustIpLimit(ip) {
		return server.pool.query('INSERT INTO rate_limits (key, points) VALUES ($1, $2)', [
			`sign_in_requests_per_ip:${ip}`,
			MAX_SIGN_IN_REQUESTS_PER_IP,
		]);
	}

	test('keeps counting failures for an address after a resend', async () => {
		await submitWrongCodes(MAX_VERIFICATIONS_PER_EMAIL, await requestSignInCode(server, email));

		const response = await verifyCode(await requestSignInCode(server, email));

		expect(response).toMatchObject(RATE_LIMITED);
	});

	test('throttles codes to one address and says when to retry', async () => {
		await runConcurrently(MAX_CODE_REQUESTS_PER_EMAIL, () => requestSignInCode(server, email));

		const response = await anonymous.post('/auth/request', { email });

		expect(response).toMatchObject(RATE_LIMITED);
		expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
	});

	test('resets the failures of an address when it signs in', async () => {
		await submitWrongCodes(MAX_VERIFICATIONS_PER_EMAIL - 1, await requestSignInCode(server, email));
		await signInUser(server, { email });

		const response = await verifyCode(await requestSignInCode(server, email));

		expect(response.status).toBe(200);
	});

	test('signs in a clinic of 50 behind one IP address, each after a typo and a resend', async () => {
		async function signInAfterTypo() {
			const colleagueEmail = createUniqueEmail();
			const code = getWrongCode(await requestSignInCode(server, colleagueEmail));
			await anonymous.post('/auth/verify', { email: colleagueEmail, code }).expect(401);
			return signInUser(server, { email: colleagueEmail, displayName: null });
		}

		const apiUsers = await runConcurrently(50, signInAfterTypo);

		expect(new Set(apiUsers.map(({ user }) => user.id)).size).toBe(50);
	});

	test('shares its counts with another server process on the same database', async () => {
		const otherServer = await startServerProcess({
			environment: { DATABASE_URL: server.databaseUrl },
		});
		await runConcurrently(MAX_CODE_REQUESTS_PER_EMAIL, () => requestSignInCode(server, email));

		const response = await createApiClient(otherServer).post('/auth/request', { email });
		await otherServer.stop();

		expect(response).toMatchObject(RATE_LIMITED);
	});

	test('throttles passkey challenges from an IP address that has reached its limit', async () => {
		await exhaustIpLimit('192.0.2.4');

		const response = await anonymous
			.post('/auth/passkey/challenge')
			.set('X-Forwarded-For', '192.0.2.4');

		expect(response).toMatchObject(RATE_LIMITED);
	});

	test('throttles an IP address that has reached its limit', async () => {
		await exhaustIpLimit('192.0.2.1');

		expect(await requestCodeFrom('192.0.2.1')).toMatchObject(RATE_LIMITED);
	});

	test('counts each client of a trusted proxy separately', async () => {
		await exhaustIpLimit('192.0.2.2');

		expect((await requestCodeFrom('192.0.2.3')).status).toBe(204);
	});
});
