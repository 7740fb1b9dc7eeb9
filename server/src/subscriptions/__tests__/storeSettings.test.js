import { randomUUID } from 'node:crypto';
import { startStore } from '../../../../dev/backend/store/startStore.mjs';
import { startHttpServer } from '../../../../dev/backend/httpServer.mjs';
import { signInUser } from '../../../../test/support/apiUsers.js';
import { postPurchase } from '../../../../test/support/storeActions.js';
import { startTestServer, TEST_ENVIRONMENT } from '../../../../test/support/testServer.js';
import { readConfig } from '../../config.js';
import { createAppleStore } from '../createAppleStore.js';

function readStoreConfig(environment) {
	return readConfig({
		...TEST_ENVIRONMENT,
		DATABASE_URL: 'postgres://database.invalid',
		...environment,
	}).appStores;
}

test.each([
	[{ APP_STORE_ISSUER_ID: 'issuer' }, 'APP_STORE_KEY_ID is required with APP_STORE_ISSUER_ID'],
	[{ APP_STORE_PRIVATE_KEY: 'text' }, 'APP_STORE_PRIVATE_KEY must be the text of a .p8 file'],
	[{ GOOGLE_PLAY_SERVICE_ACCOUNT: '{}' }, 'GOOGLE_PLAY_SERVICE_ACCOUNT must be'],
])('the settings %j stop start-up', (environment, expectedMessage) => {
	expect(() => readStoreConfig(environment)).toThrow(expectedMessage);
});

describe('without store credentials', () => {
	let server;

	beforeAll(async () => {
		server = await startTestServer();
	});
	afterAll(() => server.stop());

	test.each(['apple', 'google'])('the server refuses a purchase from %s', async (store) => {
		const response = await postPurchase(await signInUser(server), { store, purchaseId: '1' });

		expect(response.body.error.code).toBe('store_unavailable');
	});
});

describe('APP_STORE_API_URLS', () => {
	let sandbox;
	let emptyStore;

	beforeAll(async () => {
		sandbox = await startStore();
		emptyStore = await startHttpServer((_request, response) => response.writeHead(404).end());
	});
	afterAll(() => Promise.all([sandbox.stop(), emptyStore.stop()]));

	test('leaves out the sandbox by default', () => {
		const { apple } = readStoreConfig({ ...sandbox.environment, APP_STORE_API_URLS: '' });

		expect(apple.apiUrls).toEqual(['https://api.storekit.apple.com']);
	});

	test('leads to the second environment when the first does not know a purchase', async () => {
		const { purchaseId } = sandbox.ledger.addPurchase({ store: 'apple', accountId: randomUUID() });
		const { apple } = readStoreConfig({
			...sandbox.environment,
			APP_STORE_API_URLS: `${emptyStore.url},${sandbox.url}`,
		});

		const purchase = await createAppleStore(apple).fetchPurchase(purchaseId);

		expect(purchase.status).toBe('active');
	});
});
