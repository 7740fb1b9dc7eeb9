import { fireEventAsync, screen, within } from '@testing-library/react-native';

/** Presses, in each single-choice item of the open form, the option whose index `answers` gives. */
export async function chooseOptions(answers) {
	for (const [itemKey, optionIndex] of Object.entries(answers)) {
		const item = await screen.findByTestId(`item-${itemKey}`);
		await fireEventAsync.press(within(item).getAllByRole('radio')[optionIndex]);
	}
}
