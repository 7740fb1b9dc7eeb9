import { getPatientId } from '../../../dev/seed/patients.mjs';
import { getSeedId } from '../../../dev/seed/seedValues.mjs';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { signInUser } from '../../support/apiUsers.js';
import { createTestDevice } from '../../support/testDevice.js';

const CONSULTATION_ID = getSeedId('consultation', 'moreau/2');
const NEW_CONSULTATION_LOCATION = `/consultation?patientId=${getPatientId('moreau')}`;
const CONSULTATION_LOCATION = `${NEW_CONSULTATION_LOCATION}&consultationId=${CONSULTATION_ID}`;

async function pressButton(page, name) {
	await page.getByRole('button', { name }).last().click();
}

async function appendAsColleague(server, text) {
	const user = await signInUser(server, TEST_LOGINS.member);
	const device = await createTestDevice({ server, user });
	const [space] = device.getState('sync').spaces;
	const consultation = device
		.getState('records')
		.getTable(space.id, 'consultation')
		.getRecord(CONSULTATION_ID);
	const { updateRecord } = device.getAccount().getRecordActions(space.id);
	await updateRecord('consultation', consultation, { note: `${consultation.note} ${text}` });
	await device.sync();
}

export const scenes = [
	{
		name: 'new',
		async run({ page, capture }) {
			await pressButton(page, 'Bauer, Lena');
			await capture('record');
			await pressButton(page, 'Start consultation');
			await capture('empty');
			await page.getByLabel('Reason').fill('Knee pain after running');
			await page
				.getByLabel('Note', { exact: true })
				.fill(
					'Ache behind the kneecap since a 5 km run. No swelling or locking.\n\nRest for a week, then build up slowly.',
				);
			await pressButton(page, 'Run a score');
			await capture('picker');
			await page.getByRole('button', { name: /Pain/ }).first().click();
			await capture('score');
			await page.getByRole('radio', { name: /^3/ }).click();
			await pressButton(page, 'Save');
			await capture('linked');
			await pressButton(page, 'Save');
			await page.getByRole('tab', { name: 'Timeline' }).click();
			await capture('timeline');
			await pressButton(page, 'Start consultation');
		},
	},
	{
		name: 'existing',
		location: CONSULTATION_LOCATION,
		async run({ page, server, capture }) {
			await page.getByText('Mood review').waitFor();
			await capture('reader');
			await pressButton(page, 'Edit');
			await appendAsColleague(server, 'Restart the walking group.');
			await page.getByText('Jonas Lind changed this consultation').waitFor();
			await capture('changed');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Delete consultation');
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: CONSULTATION_LOCATION,
		async run({ page, capture }) {
			await page.getByText('Mood review').waitFor();
			await capture('reader');
			await page.goto(NEW_CONSULTATION_LOCATION);
			await page.getByText('You cannot start consultations here').waitFor();
		},
	},
];
