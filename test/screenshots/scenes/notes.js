import { getPatientId } from '../../../dev/seed/patients.mjs';

const getTimelineLocation = (patientKey) => `/patient/${getPatientId(patientKey)}?tab=timeline`;

async function pressButton(page, name) {
	await page.getByRole('button', { name }).last().click();
}

export const scenes = [
	{
		name: 'timeline',
		location: getTimelineLocation('moreau'),
		async run({ page, capture }) {
			await pressButton(page, 'Spoke to her daughter');
			await capture('note');
			await pressButton(page, 'Edit');
			await page.getByRole('textbox', { name: 'Note' }).fill('Spoke to her son.');
			await pressButton(page, 'Close');
			await capture('close');
			await pressButton(page, 'Keep as draft');
			await pressButton(page, 'Spoke to her daughter');
			await capture('draft');
			await pressButton(page, 'Close');
			await pressButton(page, /^Discard$/);
		},
	},
	{
		name: 'offline',
		location: getTimelineLocation('kowalski'),
		async run({ page, capture }) {
			await page.getByText('Nothing in the timeline yet').waitFor();
			await capture('empty');
			await page.context().setOffline(true);
			await pressButton(page, 'Write a note');
			await capture('form');
			await page
				.getByRole('textbox', { name: 'Note' })
				.fill('Previous practice will send his records this week.');
			await pressButton(page, 'Save');
			await page.getByText('Not sent yet').waitFor();
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: getTimelineLocation('moreau'),
		run: ({ page }) => pressButton(page, 'Spoke to her daughter'),
	},
];
