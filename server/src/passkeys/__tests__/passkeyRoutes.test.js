import { createApiClient, signInUser } from '../../../../test/support/apiUsers.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import {
	createSoftwareAuthenticator,
	registerPasskey,
} from '../../../../test/support/softwareAuthenticator.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { MAX_PASSKEYS_PER_USER } from '../passkeyRegistration.js';

const INVALID_PASSKEY = { status: 401, body: { error: { code: 'invalid_passkey' } } };
const IOS_APP_ID = 'ABCDE12345.com.curvalis.app';
const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const clock = createManualClock();
let server;
let anonymous;
let apiUser;
let authenticator;

beforeAll(async () => {
	const environment = {
		PUBLIC_URL: 'https://api.curvalis.test',
		PASSKEY_IOS_APP_IDS: IOS_APP_ID,
		PASSKEY_ANDROID_FINGERPRINTS: ANDROID_FINGERPRINT,
	};
	server = await startTestServer({ clock, environment });
	anonymous = createApiClient(server);
});
beforeEach(async () => {
	apiUser = await signInUser(server);
	authenticator = createSoftwareAuthenticator();
});
afterAll(() => server.stop());

async function listPasskeys(owner) {
	return (await owner.get('/passkeys').expect(200)).body.passkeys;
}

async function createAssertion(variations) {
	const { options } = (await anonymous.post('/auth/passkey/challenge').expect(200)).body;
	const credential = await authenticator.getCredential(options, variations);
	return { challenge: options.challenge, credential };
}

function verifyAssertion(assertion) {
	return anonymous.post('/auth/passkey/verify', assertion);
}

describe('adding a passkey', () => {
	test('lists it under the name of the device', async () => {
		await registerPasskey(apiUser, authenticator, { deviceName: 'Pixel 9' });

		expect(await listPasskeys(apiUser)).toMatchObject([{ name: 'Pixel 9', lastUsedAt: null }]);
	});

	test('tells the owner of the account by e-mail', async () => {
		await registerPasskey(apiUser, authenticator);

		expect(server.mailbox.messages.at(-1)).toMatchObject({
			to: apiUser.user.email,
			subject: 'A passkey was added to your Curvalis account',
		});
	});

	test('tells the device which passkeys the user already has', async () => {
		const { passkey } = (await registerPasskey(apiUser, authenticator)).body;

		const { options } = (await apiUser.post('/passkeys/challenge')).body;

		expect(options.excludeCredentials).toMatchObject([{ id: passkey.credentialId }]);
	});

	test('rejects a credential that another user has registered', async () => {
		await registerPasskey(await signInUser(server), authenticator);

		const response = await registerPasskey(apiUser, authenticator);

		expect(response).toMatchObject({ status: 409, body: { error: { code: 'passkey_exists' } } });
	});

	test('rejects a challenge that was issued to another user', async () => {
		const otherUser = await signInUser(server);
		const { options } = (await otherUser.post('/passkeys/challenge')).body;
		const credential = await authenticator.createCredential(options);

		const response = await apiUser.post('/passkeys', { challenge: options.challenge, credential });

		expect(response).toMatchObject(INVALID_PASSKEY);
	});

	test('rejects a credential without a response', async () => {
		const { challenge } = (await apiUser.post('/passkeys/challenge')).body.options;

		const response = await apiUser.post('/passkeys', { challenge, credential: { id: 'AAAA' } });

		expect(response).toMatchObject(INVALID_PASSKEY);
	});

	test('rejects attestation certificates without reading them', async () => {
		const attestation = { fmt: 'packed', attStmt: new Map([['x5c', [new Uint8Array(1)]]]) };

		const response = await registerPasskey(apiUser, authenticator, { attestation });

		expect(response.body.error.message).toBe('attestationObject must not hold certificates');
	});

	test('issues no challenge once the user has the maximum number', async () => {
		for (let count = 0; count < MAX_PASSKEYS_PER_USER; count += 1) {
			await registerPasskey(apiUser, createSoftwareAuthenticator());
		}

		const response = await apiUser.post('/passkeys/challenge');

		expect(response.body.error.code).toBe('passkey_limit_reached');
	});
});

describe('signing in', () => {
	beforeEach(() => registerPasskey(apiUser, authenticator));

	test('opens a session for the owner of the passkey', async () => {
		const { token } = (await verifyAssertion(await createAssertion())).body;

		expect((await createApiClient(server, token).get('/me')).body.user).toEqual(apiUser.user);
	});

	test('records when the passkey was used', async () => {
		await verifyAssertion(await createAssertion());

		expect(await listPasskeys(apiUser)).toMatchObject([{ lastUsedAt: clock.now().toISOString() }]);
	});

	test('accepts the origin of the configured Android app', async () => {
		const assertion = await createAssertion({ origin: ANDROID_ORIGIN });

		expect((await verifyAssertion(assertion)).status).toBe(200);
	});

	test('accepts an assertion only once among concurrent requests', async () => {
		const assertion = await createAssertion();

		const responses = await Promise.all([verifyAssertion(assertion), verifyAssertion(assertion)]);

		expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
	});

	test('rejects an assertion after 5 minutes', async () => {
		const assertion = await createAssertion();

		clock.advance({ minutes: 5 });

		expect(await verifyAssertion(assertion)).toMatchObject(INVALID_PASSKEY);
	});

	test('rejects an old assertion that is sent with a new challenge', async () => {
		const { credential } = await createAssertion();
		const { challenge } = await createAssertion();

		expect(await verifyAssertion({ challenge, credential })).toMatchObject(INVALID_PASSKEY);
	});

	test('rejects a signature of other data', async () => {
		const assertion = await createAssertion();
		const otherAssertion = await createAssertion();
		assertion.credential.response.signature = otherAssertion.credential.response.signature;

		expect(await verifyAssertion(assertion)).toMatchObject(INVALID_PASSKEY);
	});

	test.each([
		['from another site', { origin: 'https://other.test' }],
		['without user verification', { isUserVerified: false }],
	])('rejects an assertion %s', async (_condition, variations) => {
		const assertion = await createAssertion(variations);

		expect(await verifyAssertion(assertion)).toMatchObject(INVALID_PASSKEY);
	});
});

describe('removing a passkey', () => {
	test('stops it from signing in', async () => {
		const { passkey } = (await registerPasskey(apiUser, authenticator)).body;

		await apiUser.delete(`/passkeys/${passkey.id}`).expect(204);

		expect(await verifyAssertion(await createAssertion())).toMatchObject(INVALID_PASSKEY);
	});

	test('responds with 404 for the passkey of another user', async () => {
		const { passkey } = (await registerPasskey(await signInUser(server), authenticator)).body;

		expect((await apiUser.delete(`/passkeys/${passkey.id}`)).status).toBe(404);
	});
});

describe('/.well-known', () => {
	test('associates the iOS app with the domain', async () => {
		const response = await anonymous.get('/.well-known/apple-app-site-association');

		expect(response.body).toEqual({ webcredentials: { apps: [IOS_APP_ID] } });
	});

	test('associates the Android app with the domain', async () => {
		const response = await anonymous.get('/.well-known/assetlinks.json');

		expect(response.body).toEqual([
			{
				relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
				target: {
					namespace: 'android_app',
					package_name: 'com.curvalis.app',
					sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
				},
			},
		]);
	});
});
