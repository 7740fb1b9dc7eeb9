import escapeHtml from 'escape-html';
import { Router } from 'express';
import { renderPage } from '../htmlPage.mjs';
import { BEHAVIOURS, STATES } from './createLedger.mjs';

function renderChoices({ action, values, currentValue }) {
	const buttons = values.map(
		(value) =>
			`<button name="value" value="${value}" ${value === currentValue ? 'disabled' : ''}>${value}</button>`,
	);
	return `<form method="post" action="${action}">${buttons.join(' ')}</form>`;
}

function renderPurchase({ store, purchaseId, plan, state, expiresAt }, userName) {
	return `<article>
		<h2>${escapeHtml(`${userName}: ${state}`)}</h2>
		<p>${escapeHtml(`${store}, ${plan}, until ${expiresAt.toDateString()}`)}</p>
		${renderChoices({ action: `/purchases/${purchaseId}`, values: STATES, currentValue: state })}
	</article>`;
}

/** The page on which a developer sets the store's behaviour and each subscription's state. */
export function createControlRouter({ ledger, getUserName, sendNotification }) {
	const router = Router();

	router.get('/', async (_request, response) => {
		const articles = await Promise.all(
			ledger.purchases.map(async (purchase) =>
				renderPurchase(purchase, await getUserName(purchase.accountId)),
			),
		);
		const content = `<article>
			<h2>Behaviour: ${ledger.behaviour}</h2>
			<p>How the store answers the app.</p>
			${renderChoices({ action: '/behaviour', values: BEHAVIOURS, currentValue: ledger.behaviour })}
		</article>
		${articles.toReversed().join('')}`;
		response.send(renderPage('Store', content));
	});

	router.post('/behaviour', ({ body }, response) => {
		if (!BEHAVIOURS.includes(body.value)) return response.sendStatus(400);
		ledger.behaviour = body.value;
		return response.redirect(303, '/');
	});

	router.post('/purchases/:purchaseId', async ({ params, body }, response) => {
		const purchase = ledger.findPurchase(params.purchaseId);
		if (!purchase || !STATES.includes(body.value)) return response.sendStatus(400);
		ledger.changeState(purchase, body.value);
		await sendNotification(purchase);
		return response.redirect(303, '/');
	});

	return router;
}
