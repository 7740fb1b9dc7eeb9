import { drawWoundPhoto } from '../../../dev/seed/drawWoundPhoto.mjs';
import { getPatientId } from '../../../dev/seed/patients.mjs';
import { getSeedId } from '../../../dev/seed/seedValues.mjs';
import { buildJpegFile, pickFile } from '../../support/browser/documentActions.js';
import { buildPdfBytes } from '../../support/sampleFiles.js';

const UPLOAD_URL_PATTERN = '**/uploads/*';
const RETRIES_DURATION_MS = 60_000;

const getTabLocation = (patientKey, tab = 'documents') =>
	`/patient/${getPatientId(patientKey)}?tab=${tab}`;
const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const buildPhoto = (lengthCm) => buildJpegFile(drawWoundPhoto({ lengthCm, sloughCount: 0 }));
const buildPdf = (sizeBytes) => ({
	name: 'Discharge_summary.pdf',
	mimeType: 'application/pdf',
	buffer: buildPdfBytes('Summary', sizeBytes),
});

async function addPhoto(page) {
	await pressButton(page, 'Add document or photo');
	await pickFile(page, /Take a photo/, buildPhoto(1.3));
	await page.getByLabel('Title').fill('Left ankle ulcer, after the dressing was removed');
	await pressButton(page, 'Save');
}

export const scenes = [
	{
		name: 'viewer',
		location: getTabLocation('weiss'),
		async run({ page, capture }) {
			await page.getByText(/^PDF ·/).waitFor();
			await capture('grid');
			await pressButton(page, /^Left ankle ulcer/);
			await capture('photo');
			await page.getByRole('img', { name: 'Left ankle ulcer' }).dblclick({ delay: 40 });
			await capture('zoom');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Rename');
		},
	},
	{
		name: 'compare',
		location: getTabLocation('weiss'),
		async run({ page, capture }) {
			await pressButton(page, 'Compare');
			await pressButton(page, /^Change photo/);
			await capture('picker');
			await page
				.getByRole('radio', { name: /Left ankle/ })
				.last()
				.click();
			await capture('side-by-side');
			await page.getByRole('radio', { name: 'Stacked' }).click();
		},
	},
	{
		name: 'pdf',
		location: `/attachment?attachmentId=${getSeedId('attachment', 'weiss', 45)}`,
		run: ({ page }) => page.getByText('Dear Dr Marin').waitFor(),
	},
	{
		name: 'form',
		location: getTabLocation('kowalski'),
		async run({ page, capture }) {
			await page.getByText('No documents or photos yet').waitFor();
			await capture('empty');
			await pressButton(page, 'Add document or photo');
			await pickFile(page, /Import a file/, buildPdf(30 * 1024 * 1024));
			await capture('too-large');
			await pickFile(page, /Import a file/, buildPdf(340_000));
			await capture('file');
			await pressButton(page, 'Remove file');
			await pickFile(page, /Take a photo/, buildPhoto(3));
			await page.getByLabel('Title').waitFor();
			await capture('photo');
			await pressButton(page, 'Remove file');
			await pickFile(page, /Scan pages/, buildPhoto(3));
			await pickFile(page, 'Add page', buildPhoto(2));
			await page.getByText('Page 2').waitFor();
		},
	},
	{
		name: 'offline',
		location: getTabLocation('weiss'),
		async run({ page, capture }) {
			await page.getByText(/^PDF ·/).waitFor();
			await page.context().setOffline(true);
			await addPhoto(page);
			await capture('grid');
			await pressButton(page, /1 file waiting/);
			await capture('sync');
			await pressButton(page, /Left ankle ulcer/);
		},
	},
	{
		name: 'failed',
		location: getTabLocation('weiss'),
		async run({ page, capture }) {
			await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
			await addPhoto(page);
			await page
				.getByText('Upload failed', { exact: true })
				.waitFor({ timeout: RETRIES_DURATION_MS });
			await capture('grid');
			await pressButton(page, /^Left ankle ulcer, after/);
		},
	},
	{
		name: 'timeline',
		login: 'readonly',
		location: getTabLocation('weiss', 'timeline'),
		run: ({ page }) => page.locator('img').first().waitFor(),
	},
	{
		name: 'consultation',
		location: `/consultation?patientId=${getPatientId('moreau')}&consultationId=${getSeedId('consultation', 'moreau/134')}`,
		run: ({ page }) => page.getByText('Add document or photo').scrollIntoViewIfNeeded(),
	},
];
