import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { getPatientId } from '../../../dev/seed/patients.mjs';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { changeAccess, signInUser } from '../../support/apiUsers.js';
import { pushRecord } from '../../support/changes.js';
import { buildEvaluation, buildPatient, buildPhq9Answers } from '../../support/factories.js';

const LONG_NAME_PATIENT = buildPatient({
	lastName: 'Abercrombie-Featherstonehaugh de la Villanueva',
	firstName: 'Maximiliana Wilhelmina Konstantina',
	recordNumber: 'NHS-485-777-3456',
	allergies: ['penicillin', 'iodinated contrast media', 'chlorhexidine', 'latex', 'tree nuts'],
});

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

/** Captures the open record, its PHQ-9 result and form, and a consultation. Ends on the list. */
async function captureRecordScreens({ page, capture }) {
	await page.getByTestId('latest-score-phq-9').waitFor();
	await capture('record');
	await pressButton(page, /^PHQ-9/);
	await capture('result');
	await pressButton(page, 'Back');
	await pressButton(page, 'Repeat PHQ-9');
	await capture('form');
	await pressButton(page, 'Close');
	await pressButton(page, 'Start consultation');
	await capture('consultation');
	await page.goto('/patients');
	await page.getByRole('radio', { name: /^All [1-9]/ }).waitFor();
}

export const scenes = [
	{
		name: 'long-name',
		async run({ page, server, capture }) {
			const { space } = server.practice;
			const owner = await signInUser(server, TEST_LOGINS.owner);
			const { id: patientId } = await pushRecord(owner, space, 'patient', LONG_NAME_PATIENT);
			const evaluation = buildEvaluation({ patientId, answers: buildPhq9Answers(16) });
			await pushRecord(owner, space, 'evaluation', evaluation);
			await page.goto(`/patient/${patientId}`);
			await captureRecordScreens({ page, capture });
		},
	},
	{
		name: 'not-shared',
		login: 'member',
		async run({ page, server, capture }) {
			const owner = await signInUser(server, TEST_LOGINS.owner);
			const member = await signInUser(server, TEST_LOGINS.member);
			const permissions = { ...buildUniformPermissions('edit'), identity: 'none' };
			await changeAccess(owner, server.practice.space, member, { permissions });
			await page.goto(`/patient/${getPatientId('moreau')}`);
			await page.getByRole('heading', { name: /^Patient \w{4}-/ }).waitFor();
			await captureRecordScreens({ page, capture });
			await capture('list');
			await page.getByRole('tab', { name: 'Calendar' }).last().click();
		},
	},
];
