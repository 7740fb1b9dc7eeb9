import { jest } from '@jest/globals';

import { createPlayAdapter } from '../createPlayAdapter.js';

const ORDER = { plan: 'yearly', accountId: 'user-id' };
const PRICE = { displayPrice: '€99.99', amountMicros: 99_990_000, currency: 'EUR' };
const OFFERS = [
	{ ...PRICE, basePlanId: 'yearly', offerId: 'trial', offerToken: 'trial-token' },
	{ ...PRICE, basePlanId: 'yearly', offerId: null, offerToken: 'base-token' },
	{ ...PRICE, basePlanId: 'weekly', offerId: null, offerToken: 'weekly-token' },
];
const PAID_PURCHASE = { token: 'purchase-token', isPaid: true, isAcknowledged: false };

/** Returns a native module whose purchase sheet ends with the event `result`. */
function createPlayBilling(result) {
	const listeners = new Set();
	return {
		listOffers: async () => OFFERS,
		launchPurchase: jest.fn(async () => listeners.forEach((listener) => listener(result))),
		addListener(_eventName, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};
}

test('lists the prices of the known base plans only', async () => {
	const prices = await createPlayAdapter(createPlayBilling()).listPrices();

	expect(prices).toEqual([
		{ plan: 'yearly', displayPrice: '€99.99', amount: 99.99, currency: 'EUR' },
	]);
});

test('reports the store as unavailable on a device without Google Play billing', async () => {
	const adapter = createPlayAdapter({ listOffers: () => Promise.reject({ code: '3' }) });

	await expect(adapter.listPrices()).rejects.toMatchObject({ code: 'store_unavailable' });
});

test("buys the base plan with the user's id attached", async () => {
	const playBilling = createPlayBilling({ code: 0, purchases: [PAID_PURCHASE] });

	await createPlayAdapter(playBilling).requestPurchase(ORDER);

	expect(playBilling.launchPurchase).toHaveBeenCalledWith('base-token', 'user-id');
});

test('returns an unacknowledged purchase as unfinished', async () => {
	const adapter = createPlayAdapter(createPlayBilling({ code: 0, purchases: [PAID_PURCHASE] }));

	const purchase = await adapter.requestPurchase(ORDER);

	expect(purchase).toEqual({ purchaseId: 'purchase-token', isActive: true, isFinished: false });
});

test.each([
	['purchase_pending', { code: 0, purchases: [{ ...PAID_PURCHASE, isPaid: false }] }],
	['purchase_cancelled', { code: 1, purchases: [] }],
	['purchase_refused', { code: 3, purchases: [] }],
	['already_subscribed', { code: 7, purchases: [] }],
	['store_unreachable', { code: 12, purchases: [] }],
])('rejects with %s after the event %j', async (code, result) => {
	const adapter = createPlayAdapter(createPlayBilling(result));

	await expect(adapter.requestPurchase(ORDER)).rejects.toMatchObject({ code });
});

test('rejects when the purchase sheet does not open', async () => {
	const playBilling = {
		...createPlayBilling(),
		launchPurchase: () => Promise.reject({ code: '-1' }),
	};

	const purchase = createPlayAdapter(playBilling).requestPurchase(ORDER);

	await expect(purchase).rejects.toMatchObject({ code: 'store_unreachable' });
});
