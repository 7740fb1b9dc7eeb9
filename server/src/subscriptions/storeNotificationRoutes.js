import { secondsInMinute } from 'date-fns/constants';
import express, { Router } from 'express';
import { createRateLimit } from '../http/createRateLimit.js';
import { getClientNetwork } from '../http/getClientNetwork.js';
import { requireAppStore, storeSchema } from './createAppStores.js';
import { refreshPurchase } from './refreshPurchase.js';

// Apple's notification holds three certificate chains.
const NOTIFICATION_BODY_LIMIT = '100kb';
const MAX_NOTIFICATIONS_PER_MINUTE = 120;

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
