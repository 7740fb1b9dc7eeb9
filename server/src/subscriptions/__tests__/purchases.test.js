import { jest } from '@jest/globals';
import { addDays, subHours } from 'date-fns';
import { createSpace, signInUser } from '../../../../test/support/apiUsers.js';
import { getServerStatus, postPurchase } from '../../../../test/support/storeActions.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { createLogger } from '../../createLogger.js';

let server;
let buyer;

beforeAll(async () => {
	server = await startTestServer({ hasStore: true, logger: createLogger({ level: 'silent' }) });
});
afterAll(() => server.stop());
beforeEach(async () => {
	buyer = await signInUser(server);
});
afterEach(() => jest.restoreAllMocks());

function addPurchase(fields) {
	return server.store.ledger.addPurchase({ accountId: buyer.user.id, ...fields });
}

describe.each(['apple', 'google'])('a purchase from %s', (store) => {
	test("gives the buyer the store's plan and expiry date", async () => {
		const purchase = addPurchase({ store, plan: 'yearly' });

		const response = await postPurchase(buyer, purchase);

		expect(response.body.subscription).toMatchObject({
			store,
			plan: 'yearly',
			status: 'active',
			expiresAt: purchase.expiresAt.toISOString(),
			willRenew: true,
		});
	});

	test('allows a second owned space', async () => {
		await createSpace(buyer, 'Clinic A');

		await postPurchase(buyer, addPurchase({ store }));

		expect((await buyer.post('/spaces', { name: 'Clinic B' })).status).toBe(201);
	});

	test.each([
		['cancelled', { status: 'active', willRenew: false }],
		['grace', { status: 'grace' }],
		['on_hold', { status: 'expired' }],
		['expired', { status: 'expired' }],
		['refunded', { status: 'expired' }],
	])('in the state %s gives %j', async (state, expected) => {
		const purchase = addPurchase({ store, state, expiresAt: addDays(new Date(), 5) });

		const response = await postPurchase(buyer, purchase);

		expect(response.body.subscription).toMatchObject(expected);
	});

	test.each([
		['active', 23, 'active'],
		['active', 25, 'expired'],
		['cancelled', 1, 'expired'],
		['grace', 1, 'expired'],
	])(
		'last read as %s is, %i hours after its expiry date, %s',
		async (state, hourCount, expected) => {
			const purchase = addPurchase({ store, state, expiresAt: subHours(new Date(), hourCount) });

			await postPurchase(buyer, purchase);

			expect(await getServerStatus(buyer)).toBe(expected);
		},
	);

	test('grants nothing when the store does not know its id', async () => {
		const response = await postPurchase(buyer, { store, purchaseId: '1234567890' });

		expect(response.body.error.code).toBe('invalid_purchase');
		expect(await getServerStatus(buyer)).toBe('none');
	});

	test.each([
		['of another app', { appId: 'com.example.other' }, 'invalid_purchase'],
		['of another product', { productId: 'tip_jar' }, 'invalid_purchase'],
		['that names no user', { accountId: undefined }, 'purchase_of_another_user'],
		['that names an unknown user', { accountId: 'nobody' }, 'purchase_of_another_user'],
	])('%s grants nothing', async (_title, fields, expectedCode) => {
		const response = await postPurchase(buyer, addPurchase({ store, ...fields }));

		expect(response.body.error.code).toBe(expectedCode);
		expect(await getServerStatus(buyer)).toBe('none');
	});

	test('grants nothing to another user who posts it first', async () => {
		const otherUser = await signInUser(server);

		const response = await postPurchase(otherUser, addPurchase({ store }));

		expect(response.body.error.code).toBe('purchase_of_another_user');
		expect(await getServerStatus(otherUser)).toBe('none');
	});

	test('is accepted again when it is posted twice', async () => {
		const purchase = addPurchase({ store });
		const firstResponse = await postPurchase(buyer, purchase);

		const secondResponse = await postPurchase(buyer, purchase);

		expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
	});

	test('responds with 503 and grants nothing while the store fails', async () => {
		jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', { status: 500 }));

		const response = await postPurchase(buyer, addPurchase({ store }));

		expect(response).toMatchObject({ status: 503, body: { error: { code: 'store_unreachable' } } });
		expect(await getServerStatus(buyer)).toBe('none');
	});
});

describe('on Google Play', () => {
	const store = 'google';

	test('an accepted purchase is acknowledged', async () => {
		const purchase = addPurchase({ store });

		await postPurchase(buyer, purchase);

		expect(purchase.isFinished).toBe(true);
	});

	test('a purchase without an owner stays unacknowledged, so that Google refunds it', async () => {
		const purchase = addPurchase({ store, accountId: undefined });

		await postPurchase(buyer, purchase);

		expect(purchase.isFinished).toBe(false);
	});

	test('a pending purchase grants nothing', async () => {
		const response = await postPurchase(buyer, addPurchase({ store, state: 'pending' }));

		expect(response.body.error.code).toBe('purchase_pending');
		expect(await getServerStatus(buyer)).toBe('none');
	});

	test("a purchase that replaces another user's ends their Premium", async () => {
		const oldPurchase = addPurchase({ store, state: 'cancelled' });
		await postPurchase(buyer, oldPurchase);
		const otherUser = await signInUser(server);
		const fields = { accountId: otherUser.user.id, linkedPurchaseToken: oldPurchase.purchaseId };

		await postPurchase(otherUser, addPurchase({ store, ...fields }));

		expect(await getServerStatus(buyer)).toBe('none');
	});

	test('subscribing again in the Play Store app goes to the previous subscriber', async () => {
		const oldPurchase = addPurchase({ store, state: 'expired' });
		await postPurchase(buyer, oldPurchase);
		const fields = { accountId: undefined, expiredPurchaseToken: oldPurchase.purchaseId };

		await server.store.sendNotification(addPurchase({ store, ...fields }));

		expect(await getServerStatus(buyer)).toBe('active');
	});
});

test("a refunded purchase does not end the user's subscription in the other store", async () => {
	await postPurchase(buyer, addPurchase({ store: 'google' }));
	const expiresAt = addDays(new Date(), 300);

	const response = await postPurchase(
		buyer,
		addPurchase({ store: 'apple', state: 'refunded', expiresAt }),
	);

	expect(response.body.subscription).toMatchObject({ store: 'google', status: 'active' });
});

test.each([
	{ store: 'other', purchaseId: '1' },
	{ store: 'apple', purchaseId: 'abc' },
	{ store: 'google', purchaseId: '..' },
	{ store: 'google', purchaseId: 'a/b' },
	{ store: 'google' },
])('rejects the body %j', async (purchase) => {
	const response = await postPurchase(buyer, purchase);

	expect(response.body.error.code).toBe('validation_failed');
});
