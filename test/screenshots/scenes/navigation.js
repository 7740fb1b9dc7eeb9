export const scenes = [
	{
		name: 'more',
		location: '/more',
		run: ({ page }) => page.getByText('Dr Sofia Marin').waitFor(),
	},
];
