import { createApiClient, signInUser } from '../../../test/support/apiUsers.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createLogger } from '../createLogger.js';

const ALLOWED_ORIGIN = 'https://app.curvalis.test';
let server;
let anonymous;

beforeAll(async () => {
	server = await startTestServer({ environment: { ALLOWED_ORIGINS: ALLOWED_ORIGIN } });
	anonymous = createApiClient(server);
});
afterAll(() => server.stop());

describe('GET /health', () => {
	test('responds with 200 when the database is reachable', async () => {
		expect(await anonymous.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
	});

	test('responds with 503 when the database does not exist', async () => {
		const unhealthyServer = await startTestServer({
			environment: { DATABASE_URL: new URL('/curvalis_missing', server.databaseUrl).href },
			logger: createLogger({ level: 'silent' }),
		});

		const response = await createApiClient(unhealthyServer).get('/health');
		await unhealthyServer.stop();

		expect(response.status).toBe(503);
	});
});

describe('errors', () => {
	test('responds with 400 to malformed JSON without quoting it', async () => {
		const response = await anonymous.post('/auth/request').type('json').send('{"email": Moreau');

		expect(response.status).toBe(400);
		expect(response.text).not.toContain('Moreau');
	});

	test('responds with 400 to a request without a body', async () => {
		const response = await anonymous.post('/auth/request');

		expect(response.body.error.code).toBe('validation_failed');
	});

	test('responds with 413 to a large body without a session', async () => {
		const response = await anonymous.post('/auth/request', { email: 'a'.repeat(20_000) });

		expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
	});

	test('responds with 413 to a body over 10 MB from a signed-in user', async () => {
		const apiUser = await signInUser(server);

		const response = await apiUser.post('/spaces', { name: 'a'.repeat(10 * 1024 * 1024) });

		expect(response.status).toBe(413);
	});

	test('responds with 404 to an unknown route', async () => {
		const apiUser = await signInUser(server);

		const response = await apiUser.get('/unknown');

		expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
	});
});

describe('headers', () => {
	test('forbids caching', async () => {
		const response = await anonymous.get('/health');

		expect(response.headers['cache-control']).toBe('no-store');
	});

	test('requires HTTPS and forbids content sniffing', async () => {
		const response = await anonymous.get('/health');

		expect(response.headers).toMatchObject({
			'strict-transport-security': expect.stringContaining('max-age'),
			'x-content-type-options': 'nosniff',
		});
	});

	test('allows a configured origin', async () => {
		const response = await anonymous.get('/health').set('Origin', ALLOWED_ORIGIN);

		expect(response.headers['access-control-allow-origin']).toBe(ALLOWED_ORIGIN);
	});

	test('does not allow another origin', async () => {
		const response = await anonymous.get('/health').set('Origin', 'https://other.test');

		expect(response.headers['access-control-allow-origin']).toBeUndefined();
	});
});
