import { BillingError } from '../../billing/BillingError.js';

async function rejectRequest() {
	throw new BillingError('store_unavailable');
}

/** The adapter of a build without the billing module. */
export const unavailableAppStore = {
	name: null,
	managementUrl: null,
	listPrices: rejectRequest,
	listPurchases: async () => [],
	restorePurchases: rejectRequest,
	requestPurchase: rejectRequest,
	finishPurchase: rejectRequest,
	subscribe: () => () => {},
};
