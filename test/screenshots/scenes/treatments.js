import { getPatientId } from '../../../dev/seed/patients.mjs';

const getTabLocation = (patientKey) => `/patient/${getPatientId(patientKey)}?tab=treatments`;

async function pressButton(page, name) {
	await page.getByRole('button', { name }).click();
}

async function fillField(page, label, text) {
	await page.getByLabel(label, { exact: true }).fill(text);
}

export const scenes = [
	{
		name: 'editor',
		location: getTabLocation('moreau'),
		async run({ page, capture }) {
			await pressButton(page, 'Add treatment');
			await fillField(page, 'Drug', 'amoxicillin');
			await page.getByText('amoxicillin 500 MG Oral Capsule').waitFor();
			await capture('suggestions');
			await pressButton(page, 'amoxicillin 500 MG Oral Capsule');
			await fillField(page, 'Dose', '500 mg');
			await pressButton(page, /^Route/);
			await capture('route');
			await page.getByRole('radio', { name: 'Oral' }).click();
			await page.getByRole('radio', { name: '3 times daily' }).click();
			await capture('warning');
			await pressButton(page, 'Save');
			await capture('dialog');
			await pressButton(page, 'Acknowledge and save');
			await page.getByText(/^Acknowledged by/).waitFor();
		},
	},
	{
		name: 'flagged',
		location: `/patient/${getPatientId('bauer')}`,
		async run({ page, capture }) {
			await page.getByText('Not acknowledged').waitFor();
			await capture('summary');
			await pressButton(page, /matches an allergy/);
		},
	},
	{
		name: 'stopped',
		location: getTabLocation('moreau'),
		run: ({ page }) => pressButton(page, /Amlodipine/),
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: getTabLocation('haddad'),
		async run({ page, capture }) {
			await page.getByText(/^Acknowledged by/).waitFor();
			await capture('list');
			await pressButton(page, /Furosemide/);
		},
	},
	{
		name: 'not-shared',
		login: 'member',
		location: `/patient/${getPatientId('bauer')}`,
		run: ({ page }) => page.getByText('Not shared with you').scrollIntoViewIfNeeded(),
	},
	{
		name: 'offline',
		location: getTabLocation('moreau'),
		async run({ page }) {
			await pressButton(page, 'Add treatment');
			await page.context().setOffline(true);
			await fillField(page, 'Drug', 'Harpadol');
			await page.getByRole('radio', { name: 'Other…' }).click();
		},
	},
	{
		name: 'new-patient',
		location: getTabLocation('kowalski'),
		async run({ page, capture }) {
			await page.getByText('No treatments yet').waitFor();
			await capture('empty');
			await page.route('**/drugs/suggestions*', (route) => route.abort());
			await pressButton(page, 'Add treatment');
			await fillField(page, 'Drug', 'Naproxen');
			await page.getByText('Drug lookup is unavailable').waitFor();
		},
	},
];
