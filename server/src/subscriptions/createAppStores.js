import { z } from 'zod';
import { HttpError } from '../http/HttpError.js';
import { createAppleStore } from './createAppleStore.js';
import { createGoogleStore } from './createGoogleStore.js';

export const STORE_NAMES = ['apple', 'google'];

export const storeSchema = z.object({ store: z.enum(STORE_NAMES) });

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

export function requireAppStore(appStores, store) {
	if (appStores[store]) return appStores[store];
	throw new HttpError(409, 'store_unavailable', `The server has no credentials for store ${store}`);
}
