import { APPLE_PRODUCT_IDS, findApplePlan } from '@curvalis/domain/subscriptions/plans';

import { BillingError } from '../../billing/BillingError.js';

const CODES_BY_NATIVE_CODE = {
	ERR_USER_CANCELLED: 'purchase_cancelled',
	ERR_PENDING: 'purchase_pending',
	ERR_NETWORK: 'store_unreachable',
	ERR_PRODUCT_NOT_FOUND: 'store_unavailable',
};

async function convertFailure(request, defaultCode) {
	try {
		return await request;
	} catch (cause) {
		throw new BillingError(CODES_BY_NATIVE_CODE[cause.code] ?? defaultCode, { cause });
	}
}

/** The App Store. A purchase is all the transactions, one per period, of one original id. */
export function createStoreKitAdapter(storeKit) {
	async function listPurchases() {
		const activeIds = await storeKit.listEntitledOriginalIds();
		const unfinishedTransactions = await storeKit.listUnfinishedTransactions();
		const unfinishedIds = unfinishedTransactions.map(({ originalId }) => originalId);

		return [...new Set([...activeIds, ...unfinishedIds])].map((purchaseId) => ({
			purchaseId,
			isActive: activeIds.includes(purchaseId),
			isFinished: !unfinishedIds.includes(purchaseId),
			transactionIds: unfinishedTransactions
				.filter(({ originalId }) => originalId === purchaseId)
				.map(({ id }) => id),
		}));
	}

	return {
		name: 'apple',
		managementUrl: 'https://apps.apple.com/account/subscriptions',
		listPurchases,
		finishPurchase: ({ transactionIds }) => storeKit.finishTransactions(transactionIds),

		async listPrices() {
			const request = storeKit.listProducts(Object.values(APPLE_PRODUCT_IDS));
			const products = await convertFailure(request, 'store_unreachable');
			return products.map(({ id, ...price }) => ({ plan: findApplePlan(id), ...price }));
		},

		async restorePurchases() {
			await convertFailure(storeKit.syncTransactions(), 'store_unreachable');
			return listPurchases();
		},

		async requestPurchase({ plan, accountId }) {
			const request = storeKit.purchaseProduct(APPLE_PRODUCT_IDS[plan], accountId);
			const { id, originalId } = await convertFailure(request, 'purchase_refused');
			return { purchaseId: originalId, isActive: true, isFinished: false, transactionIds: [id] };
		},

		subscribe(listener) {
			const subscription = storeKit.addListener('onTransaction', () => listener());
			return () => subscription.remove();
		},
	};
}
