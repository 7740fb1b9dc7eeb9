import { getPatientId } from '../../../dev/seed/patients.mjs';

export const scenes = [
	{
		name: 'tabs',
		async run({ page, capture }) {
			await page.getByText('Moreau, Hélène').waitFor();
			for (const name of ['Calendar', 'Scores', 'More']) {
				await page.getByRole('tab', { name }).click();
				await capture(name.toLowerCase());
			}
			await page.getByRole('tab', { name: 'Patients' }).click();
		},
	},
	{
		name: 'record-link',
		location: `/patient/${getPatientId('weiss')}?tab=timeline`,
		run: ({ page }) => page.getByRole('heading', { name: /^Wei/ }).waitFor(),
	},
	{
		name: 'more',
		location: '/more',
		run: ({ page }) => page.getByRole('button', { name: 'Sync', exact: true }).waitFor(),
	},
	{
		name: 'not-found',
		location: '/unknown',
		run: ({ page }) => page.getByRole('button').first().waitFor(),
	},
];
