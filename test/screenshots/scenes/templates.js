import { getSeedId } from '../../../dev/seed/seedValues.mjs';
import { KNEE_FAMILY_ID } from '../../../dev/seed/templates.mjs';

function pressButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page, name, text) {
	return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function selectTab(page, name) {
	return page.getByRole('tab', { name }).click();
}

export const scenes = [
	{
		name: 'build',
		location: '/templates',
		async run({ page, capture }) {
			await pressButton(page, 'New template');
			await pressButton(page, 'Start from scratch');
			await fillField(page, 'Title', 'Flare screen');
			await capture('1-details');
			await pressButton(page, 'Publish');
			await capture('2-no-items');
			await pressButton(page, 'Add item');
			await fillField(page, 'Question or label', 'Joint pain at rest');
			await pressButton(page, 'Use a scale');
			await capture('3-scales');
			await pressButton(page, /^Severity/);
			await capture('4-item');
			await pressButton(page, 'Add another item');
			await fillField(page, 'Question or label', 'Number of swollen joints');
			await page.getByRole('radio', { name: 'Number' }).click();
			await fillField(page, 'Minimum', '0');
			await fillField(page, 'Maximum', '-17');
			await pressButton(page, 'Done');
			await capture('5-number');
			await fillField(page, 'Maximum', '17');
			await pressButton(page, 'Done');
			await selectTab(page, 'Scoring');
			await pressButton(page, 'Add band');
			await fillField(page, 'Name', 'Flare');
			await fillField(page, 'From', '10');
			await page.getByRole('radio', { name: 'High priority' }).click();
			await capture('6-band');
			await pressButton(page, 'Done');
			await capture('7-gap');
			await pressButton(page, /^Gap/);
			await fillField(page, 'Name', 'Stable');
			await pressButton(page, 'Done');
			await pressButton(page, 'Preview');
			await page.getByRole('radio', { name: 'Severe' }).click();
			await fillField(page, 'Number of swollen joints', '11');
			await capture('8-preview');
			await pressButton(page, 'Close');
			await page.context().setOffline(true);
			await pressButton(page, 'Publish');
			await capture('9-publish');
			await pressButton(page, 'Publish now');
		},
	},
	{
		name: 'copy',
		location: '/template-form?sourceId=phq-9',
		async run({ page, capture }) {
			await selectTab(page, 'Details');
			await capture('1-details');
			await selectTab(page, 'Items');
			await pressButton(page, 'Actions for item 2');
			await pressButton(page, 'Duplicate');
			await capture('2-items');
			await pressButton(page, /^10 /);
			await capture('3-locked');
			await pressButton(page, 'Done');
			await selectTab(page, 'Scoring');
			await capture('4-scoring');
			await page.goto('/templates');
			await page.getByText('Copy of PHQ-9').waitFor();
		},
	},
	{
		name: 'formula',
		location: '/template-form?sourceId=cha2ds2-vasc',
		async run({ page, capture }) {
			await selectTab(page, 'Scoring');
			await page.getByText('Use a plain sum instead').scrollIntoViewIfNeeded();
			await capture('kept');
			await pressButton(page, 'Use a plain sum instead');
		},
	},
	{
		name: 'versions',
		location: `/template?familyId=${KNEE_FAMILY_ID}`,
		async run({ page, capture }) {
			await pressButton(page, /^Version 1/);
			await pressButton(page, 'Edit from this version');
			await pressButton(page, 'Publish');
			await capture('newer');
			await pressButton(page, 'Publish anyway');
			await capture('bypassed');
			await pressButton(page, 'More actions');
			await pressButton(page, 'Archive template');
			await pressButton(page, 'Archive');
		},
	},
	{
		name: 'read-only',
		login: 'readonly',
		location: `/template?familyId=${KNEE_FAMILY_ID}`,
		run: ({ page }) => page.getByRole('button', { name: 'Back' }).waitFor(),
	},
	{
		name: 'old-result',
		location: `/evaluation?evaluationId=${getSeedId('evaluation', 'bauer/knee/45')}`,
		async run({ page, capture }) {
			await page.getByText('Show curve').waitFor();
			await capture('result');
			await pressButton(page, /^Show curve/);
		},
	},
	{
		name: 'source',
		location: '/template-source',
		run: ({ page }) => page.getByRole('searchbox').waitFor(),
	},
];
