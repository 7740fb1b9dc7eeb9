import { getPatientId } from '../../../dev/seed/patients.mjs';
import { getSeedId } from '../../../dev/seed/seedValues.mjs';

const LATEST_PHQ9_ID = getSeedId('evaluation', 'moreau/phq-9/2');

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
			await pressButton(page, 'Mark reviewed');
			await capture('reviewed');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Delete evaluation');
			await capture('delete');
			await pressButton(page, 'Cancel');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Correct evaluation');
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
];
