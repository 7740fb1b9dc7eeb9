import axios from 'axios';
import { BillingError } from '../../mobile/billing/BillingError.js';

/**
 * Stand-in for StoreKit or Google Play Billing, as `name` says. It buys from the stand-in store at
 * `storeUrl`, with the store account that `getBuyerId()` resolves.
 */
export function createAppStore({ name, storeUrl, getBuyerId }) {
	async function sendRequest(method, path, data) {
		const params = { store: name, buyerId: await getBuyerId() };
		try {
			const response = await axios.request({
				method,
				url: `${storeUrl}/device${path}`,
				params,
				data,
			});
			return response.data;
		} catch (cause) {
			throw new BillingError(cause.response?.data.code ?? 'store_unreachable', { cause });
		}
	}

	return {
		name,
		managementUrl: storeUrl,
		listPrices: () => sendRequest('get', '/prices'),
		listPurchases: () => sendRequest('get', '/purchases'),
		restorePurchases: () => sendRequest('get', '/purchases'),
		requestPurchase: (order) => sendRequest('post', '/purchases', order),
		finishPurchase: ({ purchaseId }) => sendRequest('post', `/purchases/${purchaseId}/finish`),
		// A change on the store's page reaches the app through the server.
		subscribe: () => () => {},
	};
}
