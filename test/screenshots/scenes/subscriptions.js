import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { createSpace, signInUser } from '../../support/apiUsers.js';

function pressButton(page, name) {
	return page.getByRole('button', { name }).last().click();
}

async function changeOwnerSubscription({ store }, state) {
	const [purchase] = store.ledger.purchases;
	store.ledger.changeState(purchase, state);
	await store.sendNotification(purchase);
}

/** Makes the demo practice the second space of an owner whose subscription has ended. */
async function makePracticeReadOnly(server) {
	const { id } = await createSpace(await signInUser(server, TEST_LOGINS.owner), 'Home visits');
	await server.pool.query("UPDATE spaces SET owned_since = '2020-01-01' WHERE id = $1", [id]);
	await changeOwnerSubscription(server, 'expired');
}

export const scenes = [
	{
		name: 'new-space',
		login: 'member',
		location: '/spaces',
		async run({ page, server, capture }) {
			await createSpace(await signInUser(server, TEST_LOGINS.member), 'Lind Physiotherapy');
			await page.getByText('Lind Physiotherapy').waitFor();
			await pressButton(page, 'New space');
			await page.getByRole('radio', { name: 'Yearly' }).waitFor();
			await capture('paywall');

			await page.getByRole('radio', { name: 'Monthly' }).click();
			await page.getByText('If Premium ends').scrollIntoViewIfNeeded();
			await capture('terms');

			await pressButton(page, 'Subscribe');
			await page.getByLabel('Name').waitFor();
		},
	},
	{
		name: 'failures',
		login: 'member',
		location: '/paywall?reason=templates',
		async run({ page, server, capture }) {
			const titles = {
				refuse: 'The store refused the purchase',
				pend: 'Your purchase is pending',
			};
			for (const [behaviour, title] of Object.entries(titles)) {
				server.store.ledger.behaviour = behaviour;
				await pressButton(page, 'Subscribe');
				await page.getByText(title).waitFor();
				await capture(behaviour);
			}
			server.store.ledger.behaviour = 'unreachable';
			await page.goto('/paywall?reason=reports');
			await page.getByText('The store cannot be reached').waitFor();
		},
	},
	{
		name: 'account',
		location: '/account',
		async run({ page, server, capture }) {
			await page.getByText('Renews on').waitFor();
			await capture('active');

			await changeOwnerSubscription(server, 'grace');
			await page.getByText('Payment due').waitFor();
			await capture('grace');

			await changeOwnerSubscription(server, 'expired');
			await page.getByText('Expired').waitFor();
			await pressButton(page, 'Restore purchases');
			await page.getByText('Nothing to restore').waitFor();
		},
	},
	{
		name: 'subscriber',
		location: '/paywall',
		run: ({ page }) => page.getByText('You have Premium').waitFor(),
	},
	{
		name: 'read-only',
		location: '/patients',
		async run({ page, server, capture }) {
			await makePracticeReadOnly(server);
			await page.getByText('Read-only: your Premium has ended').waitFor();
			await capture('list');
			await pressButton(page, 'Kowalski, Marek');
			await page.getByRole('tab', { name: 'Summary' }).waitFor();
		},
	},
];
