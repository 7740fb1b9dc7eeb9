import { sendPurchase } from '../api/subscriptionApi.js';
import { createMutex } from '../storage/createMutex.js';
import { applySubscription } from './applySubscription.js';
import { BillingError } from './BillingError.js';

const RETRY_DELAY_MS = 60_000;

const isOwnedByAnotherUser = (error) => error.code === 'purchase_of_another_user';

/**
 * Takes the store's `{ purchaseId, isActive, isFinished }` purchases to the server. The store keeps
 * a purchase unfinished until the server has accepted it, so nothing is stored here. Once started,
 * it resumes at launch, on reconnect, on foreground and on a store event.
 */
export function createPurchaseConfirmer({ services, api, stores, scheduler, hasPremium }) {
	const { appStore, appState, network } = services;
	const runExclusive = createMutex();
	let unsubscribers = [];
	let isStarted = false;
	let retryTimerId;

	async function confirmPurchase(purchase) {
		const { purchaseId, isFinished } = purchase;
		applySubscription(stores, await sendPurchase(api, { store: appStore.name, purchaseId }));
		// The pull stores the subscription, and brings the spaces that it makes writable.
		scheduler.requestSync();
		if (!isFinished) await appStore.finishPurchase(purchase);
	}

	/** Rejects only over an active purchase: an old one must not prevent a new subscription. */
	async function confirmPurchases(purchases) {
		const results = await Promise.allSettled(purchases.map(confirmPurchase));
		const errors = results
			.filter(({ status }, index) => status === 'rejected' && purchases[index].isActive)
			.map(({ reason }) => reason);
		const cause = errors.find((error) => !isOwnedByAnotherUser(error));

		stores.billing.setState({ hasUnconfirmedPurchase: Boolean(cause) });
		clearTimeout(retryTimerId);
		if (cause) {
			if (isStarted) retryTimerId = setTimeout(resumePurchases, RETRY_DELAY_MS);
			throw new BillingError('purchase_unconfirmed', { cause });
		}
		if (errors.length > 0) throw errors[0];
	}

	async function confirmOutstandingPurchases() {
		if (!isStarted) return;
		const purchases = await appStore.listPurchases();
		await confirmPurchases(
			purchases.filter(({ isActive, isFinished }) => !isFinished || (isActive && !hasPremium())),
		);
	}

	/** Never rejects. A failure is published in `stores.billing`, or shown when the Paywall opens. */
	function resumePurchases() {
		return Promise.allSettled([runExclusive(confirmOutstandingPurchases)]);
	}

	return {
		confirmPurchases,

		start() {
			isStarted = true;
			unsubscribers = [
				appStore.subscribe(resumePurchases),
				appState.subscribe((isActive) => isActive && resumePurchases()),
				network.subscribe((isOnline) => isOnline && resumePurchases()),
			];
			resumePurchases();
		},

		stop() {
			isStarted = false;
			clearTimeout(retryTimerId);
			for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
		},
	};
}
