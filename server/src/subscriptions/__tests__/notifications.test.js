import { jest } from '@jest/globals';
import { addMinutes } from 'date-fns';
import { UnsecuredJWT } from 'jose';
import { createApiClient, signInUser } from '../../../../test/support/apiUsers.js';
import { pullPage } from '../../../../test/support/changes.js';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { getServerStatus, postPurchase } from '../../../../test/support/storeActions.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { createLogger } from '../../createLogger.js';
import { refreshDueSubscriptions } from '../refreshDueSubscriptions.js';

const clock = createManualClock();
let server;
let ledger;
let buyer;

beforeAll(async () => {
	server = await startTestServer({
		hasStore: true,
		clock,
		logger: createLogger({ level: 'silent' }),
	});
	({ ledger } = server.store);
});
afterAll(() => server.stop());
beforeEach(async () => {
	await server.pool.query('DELETE FROM subscriptions');
	buyer = await signInUser(server);
});
afterEach(() => jest.restoreAllMocks());

async function subscribeBuyer(fields) {
	const purchase = ledger.addPurchase({ accountId: buyer.user.id, ...fields });
	await postPurchase(buyer, purchase).expect(200);
	return purchase;
}

async function getExpiresAt() {
	return new Date((await buyer.get('/subscription')).body.subscription.expiresAt);
}

describe.each(['apple', 'google'])('a notification from %s', (store) => {
	test('grants a purchase that the app never posted', async () => {
		const purchase = ledger.addPurchase({ store, accountId: buyer.user.id });

		await server.store.sendNotification(purchase);

		expect(await getServerStatus(buyer)).toBe('active');
	});

	test('about a refund reaches a waiting pull', async () => {
		const purchase = await subscribeBuyer({ store });
		const { cursor } = await pullPage(buyer);
		const waitingPull = pullPage(buyer, { since: cursor, timeoutSeconds: 25 });
		ledger.changeState(purchase, 'refunded');

		await server.store.sendNotification(purchase);

		expect((await waitingPull).subscription.status).toBe('expired');
	});

	test('grants nothing when the store does not confirm it', async () => {
		const purchase = ledger.addPurchase({ store, accountId: buyer.user.id });

		await server.store.sendNotification({ ...purchase, purchaseId: '1234567890' });

		expect(await getServerStatus(buyer)).toBe('none');
	});

	test('gets 503 while the store cannot be read, so that it is sent again', async () => {
		const purchase = await subscribeBuyer({ store });
		jest
			.spyOn(server.dependencies.appStores[store], 'fetchPurchase')
			.mockRejectedValue(new Error('timeout'));

		expect(await server.store.sendNotification(purchase)).toBe(503);
	});

	test('gets 400 when it is malformed', async () => {
		const body = { signedPayload: 'text', message: { data: 'text' } };

		const response = await createApiClient(server).post(`/store-notifications/${store}`, body);

		expect(response.status).toBe(400);
	});
});

test.each([
	['apple', { signedPayload: new UnsecuredJWT({ notificationType: 'TEST', data: {} }).encode() }],
	['google', { message: { data: btoa('{"testNotification":{"version":"1.0"}}') } }],
])('accepts the test notification of %s', async (store, body) => {
	const response = await createApiClient(server).post(`/store-notifications/${store}`, body);

	expect(response.status).toBe(204);
});

test('a slow read of the store does not undo a refund that was read after it', async () => {
	const purchase = await subscribeBuyer({ store: 'apple' });
	const { apple } = server.dependencies.appStores;
	const stalePurchase = await apple.fetchPurchase(purchase.purchaseId);
	jest.spyOn(apple, 'fetchPurchase').mockImplementationOnce(async () => {
		clock.advance({ seconds: 1 });
		ledger.changeState(purchase, 'refunded');
		await server.store.sendNotification(purchase);
		return stalePurchase;
	});

	await postPurchase(buyer, purchase);

	expect(await getServerStatus(buyer)).toBe('expired');
});

describe.each(['apple', 'google'])('without notifications from %s, the hourly job', (store) => {
	test('finds a renewal at the end of the period', async () => {
		const purchase = await subscribeBuyer({ store, expiresAt: addMinutes(clock.now(), -10) });
		ledger.changeState(purchase, 'active');

		await refreshDueSubscriptions(server.dependencies);

		expect(await getExpiresAt()).toEqual(purchase.expiresAt);
	});

	test.each([
		['a refund', 'active', 'refunded', 'expired'],
		['a recovered payment', 'on_hold', 'active', 'active'],
	])('finds %s after a day', async (_title, state, newState, expected) => {
		const purchase = await subscribeBuyer({ store, state });
		ledger.changeState(purchase, newState);
		clock.advance({ hours: 25 });

		await refreshDueSubscriptions(server.dependencies);

		expect(await getServerStatus(buyer)).toBe(expected);
	});

	test('keeps a subscription that the store no longer knows', async () => {
		const purchase = await subscribeBuyer({ store });
		purchase.appId = 'com.example.other';
		clock.advance({ hours: 25 });

		await refreshDueSubscriptions(server.dependencies);

		expect(await getServerStatus(buyer)).toBe('active');
	});
});

test('the hourly job does not read a subscription in mid-period twice in a day', async () => {
	await subscribeBuyer({ store: 'apple' });
	const fetchPurchase = jest.spyOn(server.dependencies.appStores.apple, 'fetchPurchase');
	clock.advance({ hours: 23 });

	await refreshDueSubscriptions(server.dependencies);

	expect(fetchPurchase).not.toHaveBeenCalled();
});

test('the hourly job continues after a purchase that cannot be read', async () => {
	await subscribeBuyer({ store: 'apple', state: 'expired' });
	clock.advance({ seconds: 1 });
	ledger.changeState(await subscribeBuyer({ store: 'apple' }), 'refunded');
	jest
		.spyOn(server.dependencies.appStores.apple, 'fetchPurchase')
		.mockRejectedValueOnce(new Error('timeout'));
	clock.advance({ hours: 25 });

	await refreshDueSubscriptions(server.dependencies);

	expect(await getServerStatus(buyer)).toBe('expired');
});

test('the hourly job repeats a failed acknowledgement', async () => {
	jest
		.spyOn(server.dependencies.appStores.google, 'acknowledgePurchase')
		.mockRejectedValueOnce(new Error('timeout'));
	const purchase = await subscribeBuyer({ store: 'google' });

	await refreshDueSubscriptions(server.dependencies);

	expect(purchase.isFinished).toBe(true);
});
