import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { createSpace, signInUser } from '../../support/apiUsers.js';

const TOAST_DURATION_MS = 2500;

function pressButton(page, name) {
	return page.getByRole('button', { name }).last().click();
}

function selectLevel(page, section, level) {
	return page
		.getByRole('radiogroup', { name: section })
		.getByRole('radio', { name: level })
		.click();
}

export const scenes = [
	{
		name: 'owner',
		location: '/more',
		async run({ page, capture }) {
			await page.getByText('Recently deleted').waitFor();
			await capture('more');
			await pressButton(page, 'Space settings');
			await page.getByText(TEST_LOGINS.invitee.email).waitFor();
			await capture('settings');

			await pressButton(page, 'Jonas Lind');
			await page.getByText('Member access').waitFor();
			await capture('access');
			await page.getByRole('radio', { name: 'Read-only' }).click();
			await selectLevel(page, 'Identity', 'None');
			await capture('access-readonly');
			await pressButton(page, 'Remove from space');
		},
	},
	{
		name: 'invite',
		location: '/space-settings',
		async run({ page, server, capture }) {
			await server.pool.query('UPDATE invitations SET expires_at = now()');
			await pressButton(page, 'Invite a colleague');
			await page.getByLabel('E-mail address').fill('reception@riverside-practice.example.org');
			await page.getByRole('radio', { name: 'Front desk' }).click();
			await capture('form');
			await pressButton(page, /^Invite$/);
			await pressButton(page, 'reception@');
			await page.waitForTimeout(TOAST_DURATION_MS);
		},
	},
	{
		name: 'delete-space',
		location: '/space-settings',
		async run({ page, capture }) {
			await pressButton(page, 'Delete space');
			await page.getByLabel('Name of the space').fill('Riverside');
			await pressButton(page, 'Delete this space');
			await capture('mismatch');
			await page.getByLabel('Name of the space').fill('Riverside Practice');
			await pressButton(page, 'Delete this space');
			await page.getByText('No spaces yet').waitFor();
		},
	},
	{
		name: 'offline',
		location: '/more',
		async run({ page }) {
			await page.getByText('Recently deleted').waitFor();
			await page.context().setOffline(true);
			await pressButton(page, 'Space settings');
			await page.getByText('Connection needed to manage this space').waitFor();
		},
	},
	{
		name: 'member',
		login: 'member',
		location: '/space-settings',
		async run({ page, capture }) {
			await page.getByText('Your access').waitFor();
			await capture('settings');
			await pressButton(page, 'Leave space');
		},
	},
	{
		name: 'invitation',
		login: 'invitee',
		async run({ page, capture }) {
			await page.getByText('1 invitation is waiting').waitFor();
			await capture('notice');
			await pressButton(page, '1 invitation is waiting');
			await capture('card');
			await pressButton(page, 'Accept');
			await page.getByText('4 members').waitFor();
		},
	},
	{
		name: 'ownership-offer',
		login: 'member',
		location: '/invitations',
		async run({ page, server, capture }) {
			await page.getByText('No invitations').waitFor();
			await capture('empty');

			const { space, users } = server.practice;
			await createSpace(await signInUser(server, TEST_LOGINS.member));
			const owner = await signInUser(server, TEST_LOGINS.owner);
			await owner.put(`/spaces/${space.id}/ownership-offer`, { userId: users.member.id });
			await page.reload();
			await pressButton(page, 'Accept');
			await pressButton(page, 'Close');
			await page.getByText('A second space needs Curvalis Premium').waitFor();
		},
	},
	{
		name: 'delete-patient',
		async run({ page, capture }) {
			await pressButton(page, 'Kowalski, Marek');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Delete patient');
			await capture('dialog');
			await pressButton(page, /^Delete$/);
			await page.getByRole('tab', { name: 'More' }).click();
			await pressButton(page, 'Recently deleted');
		},
	},
	{
		name: 'rename-space',
		location: '/rename-space',
		run: ({ page }) => page.getByRole('textbox').waitFor(),
	},
];
