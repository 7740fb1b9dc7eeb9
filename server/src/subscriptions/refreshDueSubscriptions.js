import { STORE_NAMES } from './createAppStores.js';
import { refreshPurchase } from './refreshPurchase.js';
import { listDuePurchaseIds, markSubscriptionChecked } from './subscriptionQueries.js';

const MAX_PURCHASE_COUNT = 2000;
/** After this many failures in one run, the store counts as down until the next run. */
const MAX_FAILURE_COUNT = 20;

async function refreshStore(dependencies, store) {
	const { pool, clock, logger } = dependencies;
	const now = clock.now();
	const purchaseIds = await listDuePurchaseIds(pool, { store, now, limit: MAX_PURCHASE_COUNT });
	let failureCount = 0;

	for (const purchaseId of purchaseIds) {
		try {
			const purchase = await refreshPurchase(dependencies, { store, purchaseId });
			// A wrong setting makes every purchase unknown, so the row runs to its expiry date.
			if (!purchase) await markSubscriptionChecked(pool, { store, purchaseId, now });
		} catch (error) {
			logger.error({ err: error, store }, 'subscription refresh failed');
			failureCount += 1;
			if (failureCount === MAX_FAILURE_COUNT) return;
		}
	}
}

/** Reads subscriptions from the stores again, in case a notification was missed. */
export async function refreshDueSubscriptions(dependencies) {
	const stores = STORE_NAMES.filter((store) => dependencies.appStores[store]);
	await Promise.all(stores.map((store) => refreshStore(dependencies, store)));
}
