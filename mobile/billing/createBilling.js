import {
	getSubscriptionStatus,
	isPremiumStatus,
} from '@curvalis/domain/subscriptions/subscriptionStatus';

import { fetchSubscription } from '../api/subscriptionApi.js';
import { applySubscription } from './applySubscription.js';
import { BillingError } from './BillingError.js';
import { createPurchaseConfirmer } from './createPurchaseConfirmer.js';

/**
 * Returns the Billing interface of one account. `services.appStore` takes the payment, and only the
 * server decides the status. `purchase` and `restore` resolve once the user has Premium, and
 * otherwise reject with a BillingError or an ApiError.
 */
export function createBilling({ services, api, stores, scheduler, userId }) {
	const { appStore, clock } = services;
	const getStatus = () => getSubscriptionStatus(stores.sync.getState().subscription, clock.now());
	const hasPremium = () => isPremiumStatus(getStatus());
	const confirmer = createPurchaseConfirmer({ services, api, stores, scheduler, hasPremium });

	/** Rejects unless the server is reachable and can confirm a purchase from this device's store. */
	async function refreshSubscription() {
		const { subscription, storeNames } = await fetchSubscription(api);
		applySubscription(stores, subscription);
		if (!storeNames.includes(appStore.name)) throw new BillingError('store_unavailable');
	}

	return {
		/** Returns `none`, `active`, `grace` or `expired`, with no network. */
		getStatus,
		/** Calls `listener` whenever the status may have changed. Returns an unsubscriber. */
		onChange: (listener) => stores.sync.subscribe(listener),
		start: confirmer.start,
		stop: confirmer.stop,

		/** Returns the store's `{ plan, displayPrice, amount, currency }` for each plan on sale. */
		async listPrices() {
			await refreshSubscription();
			const prices = await appStore.listPrices();
			if (prices.length === 0) throw new BillingError('store_unavailable');
			return prices;
		},

		async purchase(plan) {
			// Nobody pays twice: for a subscription from another device, or for an interrupted purchase.
			await refreshSubscription();
			if (!hasPremium()) await confirmer.confirmPurchases(await appStore.listPurchases());
			if (hasPremium()) return;

			const purchase = await appStore.requestPurchase({ plan, accountId: userId });
			await confirmer.confirmPurchases([purchase]);
			if (!hasPremium()) throw new BillingError('purchase_unconfirmed');
		},

		async restore() {
			await refreshSubscription();
			await confirmer.confirmPurchases(await appStore.restorePurchases());
			if (!hasPremium()) throw new BillingError('nothing_to_restore');
		},
	};
}
