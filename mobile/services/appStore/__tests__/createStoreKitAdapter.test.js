import { jest } from '@jest/globals';

import { createStoreKitAdapter } from '../createStoreKitAdapter.js';

const ORDER = { plan: 'yearly', accountId: 'user-id' };

test('names each product by its plan', async () => {
	const price = { displayPrice: '€11.99', amount: 11.99, currency: 'EUR' };
	const listProducts = async () => [{ id: 'com.curvalis.app.premium.monthly', ...price }];

	const prices = await createStoreKitAdapter({ listProducts }).listPrices();

	expect(prices).toEqual([{ plan: 'monthly', ...price }]);
});

test("buys the plan's product with the user's id attached", async () => {
	const purchaseProduct = jest.fn(async () => ({ id: '12', originalId: '10' }));

	await createStoreKitAdapter({ purchaseProduct }).requestPurchase(ORDER);

	expect(purchaseProduct).toHaveBeenCalledWith('com.curvalis.app.premium.yearly', 'user-id');
});

test.each([
	['ERR_USER_CANCELLED', 'purchase_cancelled'],
	['ERR_PENDING', 'purchase_pending'],
	['ERR_NETWORK', 'store_unreachable'],
	['ERR_UNEXPECTED', 'purchase_refused'],
])('converts the native code %s to %s', async (nativeCode, code) => {
	const adapter = createStoreKitAdapter({
		purchaseProduct: () => Promise.reject({ code: nativeCode }),
	});

	await expect(adapter.requestPurchase(ORDER)).rejects.toMatchObject({ code });
});

test('groups entitlements and unfinished transactions by original id', async () => {
	const adapter = createStoreKitAdapter({
		listEntitledOriginalIds: async () => ['20'],
		listUnfinishedTransactions: async () => [
			{ id: '11', originalId: '10' },
			{ id: '12', originalId: '10' },
		],
	});

	expect(await adapter.listPurchases()).toEqual([
		{ purchaseId: '20', isActive: true, isFinished: true, transactionIds: [] },
		{ purchaseId: '10', isActive: false, isFinished: false, transactionIds: ['11', '12'] },
	]);
});
