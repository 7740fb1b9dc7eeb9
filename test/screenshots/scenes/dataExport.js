import { getPatientId } from '../../../dev/seed/patients.mjs';

const EXPORT_URL_PATTERN = '**/spaces/**/export';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

export const scenes = [
	{
		name: 'patient',
		location: `/patient/${getPatientId('weiss')}`,
		async run({ page, capture }) {
			await pressButton(page, 'More actions');
			await pressButton(page, 'Delete patient');
			await capture('delete');
			await pressButton(page, 'Export first');
			await pressButton(page, 'Export');
			await page.getByText(/^Ready/).waitFor();
		},
	},
	{
		name: 'member',
		login: 'member',
		location: `/export-patient?patientId=${getPatientId('moreau')}`,
		run: ({ page }) => page.getByText('In this export').waitFor(),
	},
	{
		name: 'space',
		location: '/space-settings',
		async run({ page, capture }) {
			await pressButton(page, 'Export space');
			const heldRoute = new Promise((resolve) => page.route(EXPORT_URL_PATTERN, resolve));
			await pressButton(page, 'Export');
			await capture('downloading');
			await (await heldRoute).abort();
			await page.getByText(/did not finish/).waitFor();
		},
	},
];
