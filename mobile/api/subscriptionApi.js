import { ApiError } from './ApiError.js';

/** A captive portal's page must not pass for the server's acceptance of a purchase. */
function readBody({ data, status }) {
	if (data?.subscription === undefined) {
		const message = 'Response body has no subscription';
		throw new ApiError({ code: 'unexpected_response', status, message });
	}
	return data;
}

/** Returns `{ subscription, storeNames }`. The server can confirm purchases from those stores. */
export async function fetchSubscription(api) {
	return readBody(await api.get('/subscription'));
}

/** Asks the server to confirm a purchase with its store. Returns the user's subscription. */
export async function sendPurchase(api, { store, purchaseId }) {
	return readBody(await api.post('/subscription/purchases', { store, purchaseId })).subscription;
}
