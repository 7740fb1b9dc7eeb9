const EMAIL = 'ines.costa@example.org';

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

async function requestCode(page) {
	await page.getByLabel('E-mail address').fill(EMAIL);
	await pressButton(page, 'Send code');
	await page.getByText('Check your e-mail').waitFor();
}

export const scenes = [
	{
		name: 'first-sign-in',
		login: null,
		async run({ page, server, capture }) {
			await page.getByLabel('E-mail address').waitFor();
			await capture('email');

			await requestCode(page);
			const code = await server.mailbox.getLatestCode(EMAIL);
			await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
			await capture('code');

			await page.getByLabel('Sign-in code').fill(code);
			await page.getByLabel('Display name').fill('Inês Costa');
			await page.getByRole('radio', { name: 'Physiotherapist' }).click();
			await capture('profile');

			await pressButton(page, 'Continue');
			await page.getByText('No spaces yet').waitFor();
		},
	},
	{
		name: 'sign-in-errors',
		login: null,
		async run({ page, capture }) {
			await requestCode(page);
			await page.getByLabel('Sign-in code').fill('000000');
			await page.getByText('This code is wrong or has expired.').waitFor();
			await capture('code');

			await pressButton(page, 'Back');
			await page.context().setOffline(true);
			await page.getByText('Connection needed to sign in').waitFor();
		},
	},
	{
		name: 'spaces',
		location: '/spaces',
		async run({ page, capture }) {
			await page.getByText('Owner').waitFor();
			await capture('list');

			await pressButton(page, 'New space');
			await page.getByLabel('Name').fill('Home visits');
		},
	},
	{
		name: 'account',
		location: '/account',
		async run({ page, capture }) {
			await page.getByText('Appearance').waitFor();
			await capture('overview');

			await pressButton(page, 'Edit profile');
			await page.getByLabel('Display name').waitFor();
			await capture('profile');

			await pressButton(page, 'Close');
			await pressButton(page, 'Sign out');
			await page.getByText('Sign out of Curvalis?').waitFor();
		},
	},
];
