import { secondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';
import { createRateLimit } from '../http/createRateLimit.js';
import { HttpError } from '../http/HttpError.js';
import { STORE_NAMES, requireAppStore, storeSchema } from './createAppStores.js';
import { refreshPurchase } from './refreshPurchase.js';
import { findSubscription } from './subscriptionQueries.js';

const MAX_PURCHASES_PER_WINDOW = 30;
const PURCHASE_WINDOW_SECONDS = 10 * secondsInMinute;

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
