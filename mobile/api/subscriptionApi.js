import { checkResponse } from './checkResponse.js';

function readBody(response) {
	const hasSubscription = response.data?.subscription !== undefined;
	checkResponse(response, hasSubscription, 'Response body has no subscription');
	return response.data;
}

/** Returns `{ subscription, storeNames }`. The server can confirm purchases from those stores. */
export async function fetchSubscription(api) {
	return readBody(await api.get('/subscription'));
}

/** Asks the server to confirm a purchase with its store. Returns the user's subscription. */
export async function sendPurchase(api, { store, purchaseId }) {
	return readBody(await api.post('/subscription/purchases', { store, purchaseId })).subscription;
}
