import { getPatientId } from '../../../dev/seed/patients.mjs';
import { getSeedId } from '../../../dev/seed/seedValues.mjs';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { setSubscription, signInUser } from '../../support/apiUsers.js';
import { pushRecord } from '../../support/changes.js';
import { buildTemplate } from '../../support/factories.js';

const LATEST_PHQ9_ID = getSeedId('evaluation', 'moreau/phq-9/2');

const UNSCORED_TEMPLATE = buildTemplate({
	title: 'Home visit checklist after discharge from hospital',
	hasTotal: false,
	bands: [],
	items: [
		{
			key: 'aids',
			label: 'Aids in use',
			type: 'multi',
			required: false,
			options: ['Walking stick', 'Walking frame', 'Grab rails'].map((label) => ({
				label,
				points: 0,
			})),
		},
		{ key: 'stairs', label: 'Steps to the front door', type: 'number', required: false, min: 0 },
		{ key: 'comment', label: 'Comment', type: 'text', required: false },
	],
});

function getFormLocation(templateId, patientKey) {
	const location = `/evaluation-form?templateId=${templateId}`;
	return patientKey ? `${location}&patientId=${getPatientId(patientKey)}` : location;
}

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

/** Chooses one option in each of consecutive items, from the item at `startIndex`. */
async function chooseOptions(page, optionIndexes, startIndex = 0) {
	for (const [offset, optionIndex] of optionIndexes.entries()) {
		const item = page.getByTestId(/^item-/).nth(startIndex + offset);
		await item.getByRole('radio').nth(optionIndex).click();
	}
}

async function fillItems(page, textsByItemKey) {
	for (const [itemKey, text] of Object.entries(textsByItemKey)) {
		await page.getByTestId(`item-${itemKey}`).getByRole('textbox').fill(text);
	}
}

async function saveForm(page) {
	await pressButton(page, 'Save');
	await page.getByRole('heading', { name: 'Answers' }).waitFor();
}

export const scenes = [
	{
		name: 'phq-9',
		location: getFormLocation('phq-9', 'moreau'),
		async run({ page, capture }) {
			await chooseOptions(page, [2, 3]);
			await capture('started');
			await pressButton(page, 'Save');
			await capture('required');
			await page.reload();
			await page.getByText('2 of 9 answered').waitFor();
			await capture('draft');
			await chooseOptions(page, [2, 3, 2, 2, 3, 1, 1], 2);
			await capture('alert');
			await saveForm(page);
		},
	},
	{
		name: 'no-patient',
		location: getFormLocation('ckd-epi-2021'),
		async run({ page, capture }) {
			await fillItems(page, { age: '58', creatinine: '1,4' });
			await page.getByRole('radio', { name: 'Male', exact: true }).click();
			await capture('wrong-unit');
			await page.getByRole('radio', { name: 'mg/dL' }).click();
			await capture('result');
			await pressButton(page, 'Save to…');
			await capture('picker');
			await page.getByRole('searchbox').fill('moreau');
			await pressButton(page, /Moreau/);
			await capture('confirm');
			await pressButton(page, 'Save to record');
			await capture('mismatch');
			await pressButton(page, 'Cancel');
		},
	},
	{
		name: 'prefills',
		location: getFormLocation('bmi', 'moreau'),
		async run({ page, capture }) {
			await page.getByText('Last time').waitFor();
			await capture('marked');
			await pressButton(page, /^Date/);
		},
	},
	{
		name: 'yes-no',
		location: getFormLocation('cha2ds2-vasc', 'singh'),
		run: ({ page }) => chooseOptions(page, [0, 1], 2),
	},
	{
		name: 'side',
		location: getFormLocation('pitting-oedema', 'haddad'),
		async run({ page }) {
			await chooseOptions(page, [2]);
			await pressButton(page, 'Save');
		},
	},
	{
		name: 'subscales',
		location: getFormLocation('dass-21', 'nguyen'),
		async run({ page, capture }) {
			await chooseOptions(page, [2, 0, 1, 0, 1, 2, 0, 2, 1, 0, 2, 2, 1, 1, 0, 1, 1, 2, 1, 0, 0]);
			await capture('form');
			await saveForm(page);
		},
	},
	{
		name: 'unscored',
		async run({ page, server, capture }) {
			const owner = await signInUser(server, TEST_LOGINS.owner);
			await setSubscription(server, owner, { status: 'active' });
			const { id } = await pushRecord(owner, server.practice.space, 'template', UNSCORED_TEMPLATE);
			await page.goto(getFormLocation(id, 'papadakis'));
			await pressButton(page, 'Save');
			await capture('blank');
			await page.getByRole('checkbox', { name: 'Walking frame' }).click();
			await page.getByRole('checkbox', { name: 'Grab rails' }).click();
			await fillItems(page, { stairs: '3' });
			await capture('form');
			await saveForm(page);
		},
	},
	{
		name: 'keep-draft',
		location: `/patient/${getPatientId('moreau')}`,
		async run({ page, capture }) {
			await pressButton(page, 'Repeat PHQ-9');
			await chooseOptions(page, [1]);
			await pressButton(page, 'Close');
			await capture('question');
			await pressButton(page, 'Keep as draft');
			await page.getByText('Continue your PHQ-9 draft').scrollIntoViewIfNeeded();
		},
	},
	{
		name: 'berg-balance',
		location: getFormLocation('berg-balance', 'papadakis'),
		async run({ page, capture }) {
			await chooseOptions(page, [1]);
			await capture('form');
			await chooseOptions(page, [1, 0, 1, 1, 1, 2, 2, 1, 2, 2, 3, 2, 3], 1);
			await saveForm(page);
		},
	},
	{
		name: 'das28-esr',
		location: getFormLocation('das28-esr', 'bauer'),
		async run({ page, capture }) {
			await fillItems(page, { tenderJoints: '6', swollenJoints: '4', esr: '32abc' });
			await capture('invalid');
			await fillItems(page, { esr: '32', globalHealth: '55' });
			await capture('form');
			await saveForm(page);
		},
	},
	{
		name: 'news2',
		location: getFormLocation('news2', 'haddad'),
		async run({ page, capture }) {
			await fillItems(page, { respiratoryRate: '26', oxygenSaturation: '94' });
			await page.getByRole('radio', { name: /^Scale 1/ }).click();
			await capture('form');
			await page.getByRole('radio', { name: 'Room air' }).click();
			await page.getByRole('radio', { name: 'Alert' }).click();
			await fillItems(page, { systolic: '108', heartRate: '96', temperature: '38,4' });
			await capture('alert');
			await saveForm(page);
		},
	},
	{
		name: 'result',
		location: `/evaluation?evaluationId=${LATEST_PHQ9_ID}`,
		async run({ page, capture }) {
			await pressButton(page, 'More actions');
			await pressButton(page, 'Delete evaluation');
			await capture('delete');
			await pressButton(page, 'Cancel');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Correct evaluation');
			await capture('correct');
			await pressButton(page, 'Close');
			await pressButton(page, 'Mark reviewed');
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: `/evaluation?evaluationId=${LATEST_PHQ9_ID}`,
		async run({ page, capture }) {
			await page.getByText('Needs review').waitFor();
			await capture('result');
			await page.goto(getFormLocation('phq-9', 'moreau'));
			await page.getByText('You cannot add or correct evaluations here').waitFor();
		},
	},
	{
		name: 'missing',
		location: '/evaluation?evaluationId=unknown',
		async run({ page, capture }) {
			await page.getByText('This evaluation is not available').waitFor();
			await capture('evaluation');
			await page.goto(getFormLocation('unknown', 'moreau'));
			await page.getByText('This score is not on this device').waitFor();
		},
	},
	{
		name: 'site',
		location: getFormLocation('mrc-muscle-grade', 'reyes'),
		run: ({ page }) => pressButton(page, 'Muscle group tested, Choose'),
	},
];
