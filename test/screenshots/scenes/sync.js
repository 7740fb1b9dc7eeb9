import { getPatientId } from '../../../dev/seed/patients.mjs';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { addMember, signInUser } from '../../support/apiUsers.js';
import { buildDelete, buildUpdate, pushChanges, pushRecord } from '../../support/changes.js';
import { buildEvaluation, buildPhq9Answers, buildTreatment } from '../../support/factories.js';

const PATIENT_ID = getPatientId('moreau');
const TIMELINE_LOCATION = `/patient/${PATIENT_ID}?tab=timeline`;
const NOTE_TEXT = 'Sleep is better since the dose change.';

/** Entity, the original values, the owner's edit, and a colleague's concurrent edit. */
const CONCURRENT_EDITS = [
	[
		'note',
		{ text: NOTE_TEXT },
		{ text: `${NOTE_TEXT} Walks 20 minutes a day.` },
		{ text: `${NOTE_TEXT} Dizzy on standing twice this week.` },
	],
	['treatment', buildTreatment(), { dose: '100 mg' }, { dose: '75 mg' }],
	[
		'evaluation',
		buildEvaluation(),
		{ answers: buildPhq9Answers(8) },
		{ answers: buildPhq9Answers(11) },
	],
];

async function pressButton(page, name) {
	await page.getByRole('button', { name }).last().click();
}

async function createConflicts(server) {
	const { space } = server.practice;
	const owner = await signInUser(server, TEST_LOGINS.owner);
	const colleague = await signInUser(server, { displayName: 'Dr Pavel Novak' });
	const permissions = { notes: 'edit', treatments: 'edit', evaluations: 'edit' };
	await addMember(server, space, colleague, { permissions });
	for (const [entity, values, ownerEdit, colleagueEdit] of CONCURRENT_EDITS) {
		const record = await pushRecord(owner, space, entity, { patientId: PATIENT_ID, ...values });
		await pushChanges(owner, [buildUpdate(entity, record, ownerEdit)]);
		await pushChanges(colleague, [buildUpdate(entity, record, colleagueEdit)]);
	}
}

export const scenes = [
	{
		name: 'up-to-date',
		location: '/sync',
		run: ({ page }) => page.getByText('Up to date').waitFor(),
	},
	{
		name: 'conflicts',
		location: TIMELINE_LOCATION,
		async run({ page, server, capture }) {
			await createConflicts(server);
			await page.getByRole('button', { name: '3 conflicts' }).waitFor();
			await capture('timeline');
			await pressButton(page, '3 conflicts');
			for (const field of ['Note', 'Prescription', 'Answers']) {
				await pressButton(page, new RegExp(`${field} (edited|replaced)`));
				await capture(field.toLowerCase());
				await pressButton(page, 'Close');
			}
		},
	},
	{
		name: 'not-sent',
		location: TIMELINE_LOCATION,
		async run({ page, server, capture }) {
			const owner = await signInUser(server, TEST_LOGINS.owner);
			const values = { patientId: PATIENT_ID, text: NOTE_TEXT };
			const note = await pushRecord(owner, server.practice.space, 'note', values);
			await pressButton(page, NOTE_TEXT);
			await pressButton(page, 'Edit');
			await page.getByRole('textbox', { name: 'Note' }).fill(`${NOTE_TEXT} Appetite is back.`);
			const edit = buildUpdate('note', note, { text: `${NOTE_TEXT} No nausea.` });
			const [{ record: editedNote }] = await pushChanges(owner, [edit]);
			await page.getByText('changed this note').waitFor();
			await capture('changed');

			await page.context().setOffline(true);
			await pressButton(page, 'Save');
			await pressButton(page, 'Offline');
			await capture('waiting');
			await pushChanges(owner, [buildDelete('note', editedNote)]);
			await page.context().setOffline(false);
			await page.getByText('Someone deleted it first').waitFor();
			await capture('list');
			await pressButton(page, 'Someone deleted it first');
		},
	},
];
