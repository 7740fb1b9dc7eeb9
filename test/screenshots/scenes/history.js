import { getSeedId } from '../../../dev/seed/seedValues.mjs';

function buildScene(entity, key) {
	return {
		name: entity,
		location: `/history?${entity}Id=${getSeedId(entity, key)}`,
		run: ({ page }) => page.getByText('Latest').waitFor(),
	};
}

export const scenes = [
	buildScene('consultation', 'bauer/25'),
	buildScene('treatment', 'obrien/Levothyroxine'),
	buildScene('patient', 'obrien'),
	{
		name: 'note',
		location: `/note-form?patientId=${getSeedId('patient', 'moreau')}&noteId=${getSeedId('note', 'moreau/31')}`,
		async run({ page, capture }) {
			await page.getByRole('button', { name: 'History' }).waitFor();
			await capture('entry');
			await page.getByRole('button', { name: 'History' }).click();
			await page.getByText('Latest').waitFor();
			await page.context().setOffline(true);
		},
	},
	{
		...buildScene('treatment', 'obrien/Levothyroxine'),
		name: 'not-shared',
		login: 'member',
		run: ({ page }) => page.getByText('Not shared with you').waitFor(),
	},
];
