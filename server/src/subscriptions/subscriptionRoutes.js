import { secondsInMinute } from 'date-fns/constants';
import express, { Router } from 'express';
import { z } from 'zod';
import { createRateLimit } from '../http/createRateLimit.js';
import { getClientNetwork } from '../http/getClientNetwork.js';
import { HttpError } from '../http/HttpError.js';
import { STORE_NAMES } from './createAppStores.js';
import { refreshPurchase } from './refreshPurchase.js';
import { findSubscription } from './subscriptionQueries.js';

// Apple's notification holds three certificate chains.
const NOTIFICATION_BODY_LIMIT = '100kb';
const MAX_NOTIFICATIONS_PER_MINUTE = 120;
const MAX_PURCHASES_PER_WINDOW = 30;
const PURCHASE_WINDOW_SECONDS = 10 * secondsInMinute;

const storeSchema = z.object({ store: z.enum(STORE_NAMES) });

function requireAppStore(appStores, store) {
	if (appStores[store]) return appStores[store];
	throw new HttpError(409, 'store_unavailable', `The server has no credentials for store ${store}`);
}

function checkPurchaseAccepted(purchase, userId) {
	if (!purchase) {
		throw new HttpError(
			422,
			'invalid_purchase',
			'purchaseId is not a Premium purchase in this app',
		);
	}
	if (purchase.userId !== userId) {
		throw new HttpError(
			409,
			'purchase_of_another_user',
			`The purchase was not made by user ${userId}`,
		);
	}
	if (purchase.status === 'unpaid') {
		throw new HttpError(409, 'purchase_pending', 'The store has not received the payment');
	}
}

export function createSubscriptionRouter(dependencies) {
	const { pool, appStores } = dependencies;
	const router = Router();
	const purchasesPerUser = createRateLimit({
		pool,
		name: 'purchases',
		limit: MAX_PURCHASES_PER_WINDOW,
		windowSeconds: PURCHASE_WINDOW_SECONDS,
	});

	router.get('/subscription', async (request, response) => {
		const subscription = await findSubscription(pool, request.user.id);
		response.json({ subscription, storeNames: STORE_NAMES.filter((store) => appStores[store]) });
	});

	router.post('/subscription/purchases', async (request, response) => {
		const { store } = storeSchema.parse(request.body);
		const { purchaseIdSchema } = requireAppStore(appStores, store);
		const { purchaseId } = z.object({ purchaseId: purchaseIdSchema }).parse(request.body);
		await purchasesPerUser.consume(request.user.id);

		const purchase = await refreshPurchase(dependencies, { store, purchaseId });
		checkPurchaseAccepted(purchase, request.user.id);
		response.json({ subscription: await findSubscription(pool, request.user.id) });
	});

	return router;
}

/** Anyone can post here, so a notification only names a purchase to read from the store. */
export function createStoreNotificationRouter(dependencies) {
	const { pool, appStores } = dependencies;
	const router = Router();
	const parseBody = express.json({ limit: NOTIFICATION_BODY_LIMIT });
	// It protects the stores' API quotas. Both stores send a refused notification again.
	const notificationsPerIp = createRateLimit({
		pool,
		name: 'store_notifications',
		limit: MAX_NOTIFICATIONS_PER_MINUTE,
		windowSeconds: secondsInMinute,
	});

	router.post('/store-notifications/:store', parseBody, async (request, response) => {
		const { store } = storeSchema.parse(request.params);
		const purchaseId = requireAppStore(appStores, store).parseNotification(request.body);
		if (purchaseId) {
			await notificationsPerIp.consume(getClientNetwork(request.ip));
			await refreshPurchase(dependencies, { store, purchaseId });
		}
		response.status(204).end();
	});

	return router;
}
