import { getPatientId } from '../../../dev/seed/patients.mjs';
import { getSeedId } from '../../../dev/seed/seedValues.mjs';

const CONSULTATION_LOCATION = `/consultation?patientId=${getPatientId('moreau')}&consultationId=${getSeedId('consultation', 'moreau/2')}`;
const EVALUATION_LOCATION = `/evaluation?evaluationId=${getSeedId('evaluation', 'moreau/phq-9/2')}`;

const getReportLocation = (patientKey) => `/report?patientId=${getPatientId(patientKey)}`;
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const waitForPdf = (page) => page.getByText('Clinical report').waitFor();

async function scrollToEnd(page) {
	await page.getByRole('checkbox').first().hover();
	await page.mouse.wheel(0, 3000);
}

export const scenes = [
	{
		name: 'consultation',
		location: CONSULTATION_LOCATION,
		async run({ page, capture }) {
			await capture('entry');
			await pressButton(page, 'Generate report');
			await capture('items');
			await scrollToEnd(page);
			await capture('items-end');
			await pressButton(page, 'Preview report');
			await waitForPdf(page);
			await capture('preview');
			await pressButton(page, 'Save');
			await page.getByText('Saved under Documents').waitFor();
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: EVALUATION_LOCATION,
		async run({ page, capture }) {
			await capture('entry');
			await pressButton(page, 'Report');
			await waitForPdf(page);
		},
	},
	{
		name: 'member',
		login: 'member',
		location: getReportLocation('weiss'),
		async run({ page, capture }) {
			await page.getByRole('switch', { name: 'Name and birth date' }).click();
			await page.getByRole('checkbox', { checked: true }).click();
			await pressButton(page, 'Preview report');
			await capture('nothing-selected');
			await page.getByLabel('Covering message').pressSequentially('The ulcer is healing well.');
			await pressButton(page, 'Select all: Photos');
			await capture('message');
			await scrollToEnd(page);
			await capture('photos');
			await pressButton(page, 'Preview report');
			await waitForPdf(page);
		},
	},
	{
		name: 'print-failed',
		location: getReportLocation('moreau'),
		async run({ page }) {
			await page.getByRole('checkbox').first().waitFor();
			// The preview's printer is a server.
			await page.context().setOffline(true);
			await pressButton(page, 'Preview report');
			await page.getByText('The report could not be made').waitFor();
		},
	},
	{
		name: 'missing-evaluation',
		location: `${getReportLocation('moreau')}&evaluationId=${getSeedId('evaluation', 'missing')}`,
		run: ({ page }) => page.getByText('This evaluation is not available').waitFor(),
	},
];
