import { Router } from 'express';
import { isEntitled } from './createLedger.mjs';

const PRICES = [
	{ plan: 'yearly', displayPrice: '€99.99', amount: 99.99, currency: 'EUR' },
	{ plan: 'monthly', displayPrice: '€11.99', amount: 11.99, currency: 'EUR' },
];

const ERROR_CODES = {
	cancel: 'purchase_cancelled',
	pend: 'purchase_pending',
	refuse: 'purchase_refused',
};

function convertPurchase(purchase) {
	const { purchaseId, isFinished } = purchase;
	return { purchaseId, isFinished, isActive: isEntitled(purchase) };
}

/** The routes behind the app's fake store adapter. */
export function createDeviceRouter(ledger) {
	const router = Router();

	router.use((_request, response, next) => {
		if (ledger.behaviour === 'unreachable') response.sendStatus(503);
		else next();
	});

	router.get('/prices', (_request, response) => response.json(PRICES));

	router.get('/purchases', ({ query }, response) => {
		const purchases = ledger.purchases
			.filter(({ store, buyerId }) => store === query.store && buyerId === query.buyerId)
			.filter(({ state }) => state !== 'pending')
			.map(convertPurchase);
		response.json(purchases.filter(({ isActive, isFinished }) => isActive || !isFinished));
	});

	router.post('/purchases', ({ query, body }, response) => {
		const { behaviour } = ledger;
		const fields = {
			store: query.store,
			buyerId: query.buyerId,
			plan: body.plan,
			accountId: body.accountId,
		};
		if (behaviour === 'approve') return response.json(convertPurchase(ledger.addPurchase(fields)));

		if (behaviour === 'pend') ledger.addPurchase({ ...fields, state: 'pending' });
		return response.status(409).json({ code: ERROR_CODES[behaviour] });
	});

	router.post('/purchases/:purchaseId/finish', ({ params }, response) => {
		ledger.findPurchase(params.purchaseId).isFinished = true;
		response.status(204).end();
	});

	return router;
}
