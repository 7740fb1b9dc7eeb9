import { createAppleStore } from './createAppleStore.js';
import { createGoogleStore } from './createGoogleStore.js';

export const STORE_NAMES = ['apple', 'google'];

/**
 * Returns a client by store name, or undefined for a store without credentials.
 * - `parseNotification(body)` returns the `purchaseId` that a notification is about, if any.
 * - `fetchPurchase(purchaseId)` returns null unless it is a Premium purchase in this app, and else
 *   `{ accountId?, replacedPurchaseId?, plan, status, expiresAt, willRenew, needsAcknowledgement }`.
 *   `status` is `active`, `grace`, `expired` or `unpaid`.
 */
export function createAppStores({ apple, google }, clock) {
	return {
		apple: apple && createAppleStore(apple),
		google: google && createGoogleStore(google, clock),
	};
}
