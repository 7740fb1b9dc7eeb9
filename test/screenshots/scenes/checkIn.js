import { getPatientId } from '../../../dev/seed/patients.mjs';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { setSubscription, signInUser } from '../../support/apiUsers.js';
import { setBiometrics } from '../../support/browser/securityActions.js';
import { pullAll, pushRecord } from '../../support/changes.js';
import { buildAllTypesTemplate } from '../../support/sampleTemplates.js';

function getFormLocation(templateId) {
	return `/evaluation-form?templateId=${templateId}&patientId=${getPatientId('moreau')}`;
}

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

export const scenes = [
	{
		name: 'phq-9',
		location: getFormLocation('phq-9'),
		async run({ page, capture }) {
			await page.getByText('Hand to the patient').waitFor();
			await capture('form');
			await pressButton(page, /Hand to the patient/);
			await capture('welcome');
			await pressButton(page, 'Start');
			for (let index = 0; index < 9; index += 1) {
				await page.getByRole('radio').nth(1).click();
				if (index === 5) await capture('question');
				await pressButton(page, /^(Next|Finish)$/);
			}
			await capture('thanks');
			await page.goto('/patients');
			await pressButton(page, 'Staff');
			await page.getByRole('heading', { name: 'Answers' }).waitFor();
		},
	},
	{
		name: 'item-types',
		async run({ page, server, capture }) {
			const owner = await signInUser(server, TEST_LOGINS.owner);
			await setSubscription(server, owner, { status: 'active' });
			const [space] = (await pullAll(owner)).spaces;
			const template = await pushRecord(owner, space, 'template', buildAllTypesTemplate());
			await page.goto(getFormLocation(template.id));
			await pressButton(page, /Hand to the patient/);
			await pressButton(page, 'Start');
			await page.getByRole('radio').first().click();
			await pressButton(page, 'Next');
			await page.getByRole('checkbox', { name: 'Swelling' }).click();
			await capture('multi');
			await pressButton(page, 'Next');
			await pressButton(page, 'Next');
			await capture('required');
			await page.getByRole('radio', { name: 'No' }).click();
			await pressButton(page, 'Next');
			await page.getByRole('textbox').fill('150');
			await capture('number');
			await page.getByRole('textbox').fill('15');
			await pressButton(page, 'Next');
			await page.getByRole('textbox').fill('It is worse at night.');
		},
	},
	{
		name: 'no-passcode',
		location: getFormLocation('phq-9'),
		async run({ page }) {
			await setBiometrics(page, { hasPasscode: false });
			await pressButton(page, /Hand to the patient/);
		},
	},
];
