import { jest } from '@jest/globals';

import { setSubscription, signInUser } from '../../../test/support/apiUsers.js';
import { createManualClock } from '../../../test/support/manualClock.js';
import { createStoreServices } from '../../../test/support/storeActions.js';
import { createTestDevice } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

let server;
let ledger;
let user;
let services;
let device;
let billing;

beforeAll(async () => {
	server = await startTestServer({ hasStore: true });
	({ ledger } = server.store);
});
afterAll(() => server.stop());
beforeEach(async () => {
	ledger.behaviour = 'approve';
	user = await signInUser(server);
	services = createStoreServices(server, user, { clock: createManualClock() });
	device = await createTestDevice({ server, user, services });
	({ billing } = device.getAccount());
});
afterEach(() => device.client.stop());

const listPurchases = () => ledger.purchases.filter(({ buyerId }) => buyerId === user.user.id);

function addPurchase(fields) {
	return ledger.addPurchase({
		store: 'apple',
		buyerId: user.user.id,
		accountId: user.user.id,
		...fields,
	});
}

/** Pays the store, loses the connection, and returns the purchase's error. */
function interruptPurchase() {
	const { requestPurchase } = services.appStore;
	jest.spyOn(services.appStore, 'requestPurchase').mockImplementationOnce((order) => {
		services.network.setOnline(false);
		return requestPurchase(order);
	});
	return billing.purchase('monthly').catch((error) => error);
}

describe('purchase', () => {
	test('makes the status active', async () => {
		await billing.purchase('yearly');

		expect(billing.getStatus()).toBe('active');
	});

	test('finishes the transaction once the server has accepted it', async () => {
		await billing.purchase('yearly');

		expect(listPurchases()).toMatchObject([{ plan: 'yearly', isFinished: true }]);
	});

	test.each([
		['cancel', 'purchase_cancelled'],
		['pend', 'purchase_pending'],
		['refuse', 'purchase_refused'],
		['unreachable', 'store_unreachable'],
	])('changes nothing under the store behaviour %s', async (behaviour, code) => {
		ledger.behaviour = behaviour;

		await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });

		expect(billing.getStatus()).toBe('none');
	});

	test('takes no payment while the server is unreachable', async () => {
		services.network.setOnline(false);

		await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'network_error' });

		expect(listPurchases()).toEqual([]);
	});

	test('takes no payment from a user who has just subscribed on another device', async () => {
		await setSubscription(server, user, { store: 'google', status: 'active' });

		await billing.purchase('monthly');

		expect(listPurchases()).toEqual([]);
	});

	test("is refused when the store account pays for another user's subscription", async () => {
		addPurchase({ accountId: (await signInUser(server)).user.id });

		await expect(billing.purchase('yearly')).rejects.toMatchObject({
			code: 'purchase_of_another_user',
		});
	});

	test("succeeds despite another user's expired, unfinished transaction", async () => {
		addPurchase({ accountId: (await signInUser(server)).user.id, state: 'expired' });

		await billing.purchase('yearly');

		expect(billing.getStatus()).toBe('active');
	});
});

describe('a purchase interrupted by a lost connection', () => {
	test('stays unfinished, and is reported as unconfirmed', async () => {
		const error = await interruptPurchase();

		expect(error.code).toBe('purchase_unconfirmed');
		expect(listPurchases()).toMatchObject([{ isFinished: false }]);
	});

	test('is completed on reconnect', async () => {
		billing.start();
		await interruptPurchase();

		services.network.setOnline(true);

		await waitUntil(() => listPurchases()[0].isFinished);
		expect(billing.getStatus()).toBe('active');
	});

	test('is completed by a second attempt, with no second payment', async () => {
		await interruptPurchase();
		services.network.setOnline(true);

		await billing.purchase('yearly');

		expect(listPurchases()).toMatchObject([{ plan: 'monthly', isFinished: true }]);
	});
});

test('a purchase interrupted by a kill is completed at the next launch', async () => {
	await device.client.stop();
	const purchase = addPurchase();

	await device.client.start();

	await waitUntil(() => purchase.isFinished);
	expect(device.getAccount().billing.getStatus()).toBe('active');
});

describe('restore', () => {
	test('brings back a finished purchase that the server lacks', async () => {
		addPurchase({ isFinished: true });

		await billing.restore();

		expect(billing.getStatus()).toBe('active');
	});

	test('rejects when the store account has no subscription', async () => {
		await expect(billing.restore()).rejects.toMatchObject({ code: 'nothing_to_restore' });
	});
});

test('onChange reports a status that a pull brings', async () => {
	const statuses = [];
	billing.onChange(() => statuses.push(billing.getStatus()));
	await setSubscription(server, user, { status: 'grace' });

	await device.sync();

	expect(statuses.at(-1)).toBe('grace');
});

test.each([
	[20, 'active'],
	[40, 'expired'],
])(
	'after an offline relaunch %i days into a monthly plan, the status is %s',
	async (days, expected) => {
		await billing.purchase('monthly');
		await device.sync();
		services.network.setOnline(false);
		services.clock.advance({ days });

		const relaunchedDevice = await device.relaunch();

		expect(relaunchedDevice.getAccount().billing.getStatus()).toBe(expected);
	},
);
