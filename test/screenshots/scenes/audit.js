import { getPatientId } from '../../../dev/seed/patients.mjs';

async function pressButton(page, name) {
	await page.getByRole('button', { name }).last().click();
}

async function chooseFilter(page, filterName, optionName) {
	await pressButton(page, new RegExp(`^${filterName}`));
	await page.getByRole('radio', { name: optionName }).click();
}

export const scenes = [
	{
		name: 'space',
		location: '/more',
		async run({ page, capture }) {
			await pressButton(page, 'Audit log');
			await page.getByText('Invited noah').waitFor();
			await capture('list');
			await pressButton(page, 'Invited noah');
			await capture('event');
			await pressButton(page, 'Close');
			await pressButton(page, /^Dates/);
			await capture('dates');
			await pressButton(page, /^From/);
			await capture('calendar');
			await pressButton(page, 'Close');
			await page.getByRole('radio', { name: 'Last 7 days' }).click();
			await chooseFilter(page, 'Member', 'Amira Benali');
			await capture('filtered');
			await chooseFilter(page, 'Activity', 'Changes');
			await page.getByText('No matching activity').waitFor();
		},
	},
	{
		name: 'patient',
		location: `/patient/${getPatientId('moreau')}`,
		async run({ page, capture }) {
			await pressButton(page, 'More actions');
			await pressButton(page, 'Audit log');
			await page.getByText('Opened the record').first().waitFor();
			await capture('list');
			await page.getByRole('button', { name: 'Added a note' }).first().click();
		},
	},
	{
		name: 'last-page',
		location: '/audit-log',
		async run({ page }) {
			await page.getByText('Invited noah').hover();
			while (!(await page.getByText('Nobody can edit').isVisible()))
				await page.mouse.wheel(0, 2000);
		},
	},
	{
		name: 'offline',
		location: '/more',
		async run({ page }) {
			await page.getByRole('button', { name: 'Audit log' }).waitFor();
			await page.context().setOffline(true);
			await pressButton(page, 'Audit log');
			await page.getByText('Connection needed').waitFor();
		},
	},
	{
		name: 'member',
		login: 'member',
		location: '/audit-log',
		run: ({ page }) => page.getByRole('heading', { name: 'Audit log' }).waitFor(),
	},
];
