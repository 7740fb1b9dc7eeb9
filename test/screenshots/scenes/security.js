import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { signInUser } from '../../support/apiUsers.js';
import {
	addVirtualAuthenticator,
	lockApp,
	setBiometrics,
} from '../../support/browser/securityActions.js';
import {
	createSoftwareAuthenticator,
	registerPasskey,
} from '../../support/softwareAuthenticator.js';

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

export const scenes = [
	{
		name: 'lock',
		async run({ page, capture }) {
			await page.getByText('Moreau, Hélène').waitFor();
			await lockApp(page);
			await capture('passcode');

			await setBiometrics(page, { hasPasscode: false });
			await pressButton(page, 'Unlock');
			await page.context().setOffline(true);
			await page.getByText('Connection needed to sign in').waitFor();
		},
	},
	{
		name: 'passkeys',
		location: '/account',
		async run({ page, server, capture }) {
			await page.getByText('Security').waitFor();
			await capture('account');
			await pressButton(page, 'Passkeys');
			await page.getByText('Sign in without a code').waitFor();
			await capture('empty');

			const phone = await signInUser(server, TEST_LOGINS.owner);
			await registerPasskey(phone, createSoftwareAuthenticator(), { deviceName: 'iPhone 16' });
			await addVirtualAuthenticator(page);
			await pressButton(page, 'Add a passkey');
			await page.getByText('Passkey added').waitFor();
			await capture('list');

			await pressButton(page, 'Remove iPhone 16');
		},
	},
	{
		name: 'devices',
		location: '/account',
		async run({ page, capture }) {
			await page.getByText('Security').waitFor();
			await page.context().setOffline(true);
			await pressButton(page, 'Signed-in devices');
			await page.getByText('This could not be loaded').waitFor();
			await capture('offline');

			await page.context().setOffline(false);
			await page.getByText('iPad Air').waitFor();
		},
	},
	{
		name: 'deletion-blocked',
		location: '/delete-account',
		async run({ page }) {
			await page.getByText('You still own a space').waitFor();
		},
	},
	{
		name: 'deletion',
		login: 'member',
		location: '/delete-account',
		async run({ page, capture }) {
			const emailField = page.getByLabel('Type your e-mail address to confirm');
			await emailField.fill('jonas@example.com');
			await pressButton(page, 'Delete my account');
			await capture('form');

			await emailField.fill(TEST_LOGINS.member.email);
			await pressButton(page, 'Delete my account');
			await page.getByText('Your account has been deleted.').waitFor();
		},
	},
];
