import supertest from 'supertest';
import { createAppStore } from '../../dev/fakes/createAppStore.js';
import { createTestServices } from './testServices.js';

// `server` is a test server or a server process that was started with `hasStore`.

/** Returns the services of a device whose store account is that of the API user `buyer`. */
export function createStoreServices(server, buyer, { storeName = 'apple', ...overrides } = {}) {
	const appStore = createAppStore({
		name: storeName,
		storeUrl: server.storeUrl,
		getBuyerId: () => buyer.user.id,
	});
	return createTestServices({ apiUrl: server.url, appStore, ...overrides });
}

/** `behaviour` is `approve`, `cancel`, `pend`, `refuse` or `unreachable`. */
export async function setStoreBehaviour(server, behaviour) {
	await supertest(server.storeUrl).post('/behaviour').send({ value: behaviour }).expect(303);
}

export function postPurchase(apiUser, { store, purchaseId }) {
	return apiUser.post('/subscription/purchases', { store, purchaseId });
}

export async function getServerStatus(apiUser) {
	const response = await apiUser.get('/subscription').expect(200);
	return response.body.subscription?.status ?? 'none';
}
