import { fireEventAsync, screen, within } from '@testing-library/react-native';

/** Chooses the level labelled `levelLabel` in the permission row labelled `sectionLabel`. */
export async function selectSectionLevel(sectionLabel, levelLabel) {
	const row = within(await screen.findByLabelText(sectionLabel));
	await fireEventAsync.press(row.getByRole('radio', { name: levelLabel }));
}
