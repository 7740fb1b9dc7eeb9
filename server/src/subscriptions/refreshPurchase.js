import { z } from 'zod';
import { withTransaction } from '../database/withTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { notifyUserSpacesChanged } from '../spaces/notifyUserSpacesChanged.js';
import { notifyUserChanged } from '../sync/notifications.js';
import { findUser } from '../users/userQueries.js';
import { deleteSubscription, findSubscriberId, upsertSubscription } from './subscriptionQueries.js';

async function fetchPurchase(appStores, { store, purchaseId }) {
	try {
		return await appStores[store].fetchPurchase(purchaseId);
	} catch (cause) {
		throw new HttpError(503, 'store_unreachable', `The request to store ${store} failed`, {
			cause,
		});
	}
}

/** A purchase made outside the app has no `accountId`, and stays with the user who had it before. */
async function findOwnerId(pool, { store, purchaseId, replacedPurchaseId, accountId }) {
	if (!accountId) return findSubscriberId(pool, store, [purchaseId, replacedPurchaseId]);
	const user = z.guid().safeParse(accountId).success ? await findUser(pool, accountId) : null;
	return user?.id ?? null;
}

function saveSubscription(pool, subscription) {
	const { store, userId, replacedPurchaseId } = subscription;
	return withTransaction(pool, async (client) => {
		await upsertSubscription(client, subscription);
		if (replacedPurchaseId) await deleteSubscription(client, store, replacedPurchaseId);
		await notifyUserChanged(client, userId);
		// A space's `isWritable` and `canUseCustomTemplates` follow its owner's subscription.
		await notifyUserSpacesChanged(client, userId);
	});
}

/** A failure must not hide an accepted purchase from the app. The hourly job tries again. */
async function acknowledgePurchase({ appStores, logger }, { store, purchaseId, userId }) {
	try {
		await appStores[store].acknowledgePurchase(purchaseId);
	} catch (error) {
		logger.warn({ err: error, store, userId }, 'purchase acknowledgement failed');
	}
}

/**
 * Reads a purchase from its store, and saves it for the user whom the store names. Nothing else
 * grants Premium. Returns its `status` and `userId`, or null if it is not a Premium purchase.
 */
export async function refreshPurchase(dependencies, { store, purchaseId }) {
	const { appStores, pool, clock } = dependencies;
	const checkedAt = clock.now();
	const purchase = await fetchPurchase(appStores, { store, purchaseId });
	if (!purchase) return null;

	const userId = await findOwnerId(pool, { ...purchase, store, purchaseId });
	if (userId && purchase.status !== 'unpaid') {
		const needsAcknowledgement = purchase.needsAcknowledgement && purchase.status !== 'expired';
		const subscription = {
			...purchase,
			store,
			purchaseId,
			userId,
			needsAcknowledgement,
			checkedAt,
		};
		await saveSubscription(pool, subscription);
		if (needsAcknowledgement) await acknowledgePurchase(dependencies, subscription);
	}
	return { status: purchase.status, userId };
}
