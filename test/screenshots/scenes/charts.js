import { getPatientId } from '../../../dev/seed/patients.mjs';

function getRecordLocation(patientKey, tab) {
	return `/patient/${getPatientId(patientKey)}?tab=${tab}`;
}

export const scenes = [
	{
		name: 'curve',
		location: getRecordLocation('moreau', 'summary'),
		async run({ page, capture }) {
			await page.getByText('Needs review').waitFor();
			await capture('summary');
			await page.getByLabel('Show PHQ-9 curve').click();
			await capture('score');
			await page.getByRole('radio', { name: 'BMI' }).click();
			await capture('open-ended');
			await page.getByRole('radio', { name: 'Weight' }).click();
			await capture('item');
			await page.getByRole('radio', { name: 'PHQ-9' }).click();
			await page.getByRole('button', { name: 'Enlarge chart' }).click();
		},
	},
	{
		name: 'compare',
		location: getRecordLocation('moreau', 'charts'),
		async run({ page, capture }) {
			await page.getByRole('button', { name: 'Compare answers' }).click();
			await capture('answers');
			await page.getByRole('button', { name: /^Earlier/ }).click();
		},
	},
	{
		name: 'subscales',
		location: getRecordLocation('nguyen', 'summary'),
		async run({ page, capture }) {
			await page.getByText('DASS-21').waitFor();
			await capture('summary');
			await page.getByRole('button', { name: /^Stress/ }).click();
		},
	},
	{
		name: 'one-point',
		location: getRecordLocation('santos', 'charts'),
		run: ({ page }) => page.getByText('Two evaluations needed').waitFor(),
	},
	{
		name: 'empty',
		location: getRecordLocation('kowalski', 'summary'),
		async run({ page, capture }) {
			await page.getByText('No scores yet').waitFor();
			await capture('summary');
			await page.getByRole('tab', { name: 'Charts' }).click();
		},
	},
];
