export const scenes = [
	{
		name: 'catalogue',
		location: '/scores',
		async run({ page, capture }) {
			await page.getByRole('radio', { name: 'Favourites' }).click();
			await capture('no-favourites');
			await page.getByRole('searchbox').fill('zebra');
			await capture('no-match');
			await page.getByRole('searchbox').fill('falls');
			await capture('search');
			await page.getByRole('button', { name: 'Clear search' }).click();
			await page.getByRole('radio', { name: 'Recommended' }).click();
			await page.getByRole('button', { name: 'Add to favourites: Body Mass Index' }).click();
		},
	},
	{
		name: 'about',
		location: '/score-about?templateId=phq-9',
		async run({ page, capture }) {
			await page.getByText('Purpose').waitFor();
			await capture('top');
			await page.getByText('no clinician has reviewed it').scrollIntoViewIfNeeded();
		},
	},
];
