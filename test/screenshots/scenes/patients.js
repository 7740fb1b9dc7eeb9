async function pressButton(page, name) {
	await page.getByRole('button', { name }).click();
}

async function fillField(page, label, text) {
	await page.getByLabel(label, { exact: true }).fill(text);
}

export const scenes = [
	{
		name: 'list',
		async run({ page, capture }) {
			await page.getByRole('radio', { name: /^Review \d/ }).click();
			await capture('review');
			await page.getByRole('radio', { name: /^All/ }).click();
			await page.getByRole('searchbox').fill('dupont');
			await capture('no-match');
			await pressButton(page, 'Show all patients');
		},
	},
	{
		name: 'record',
		async run({ page, capture }) {
			await pressButton(page, 'Kowalski, Marek');
			await capture('new');
			await pressButton(page, 'More actions');
			await capture('menu');
			await pressButton(page, 'Close');
			await pressButton(page, 'Back');
			await pressButton(page, 'Moreau, Hélène');
		},
	},
	{
		name: 'form',
		async run({ page, capture }) {
			await page.getByText('Moreau, Hélène').waitFor();
			await pressButton(page, 'Add patient');
			await fillField(page, 'Birth date', '14032059');
			await pressButton(page, 'Save');
			await capture('errors');
			await fillField(page, 'Last name', 'Moreau');
			await fillField(page, 'First name', 'Helene');
			await fillField(page, 'Birth date', '14031959');
			await fillField(page, 'Allergies', 'penicillin, latex');
			await pressButton(page, 'Add allergy');
			await pressButton(page, 'Save');
			await capture('duplicate');
			await pressButton(page, 'Keep editing');
		},
	},
];
