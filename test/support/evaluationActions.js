import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { pullAll } from './changes.js';

/** Presses, in each single-choice item of the open form, the option whose index `answers` gives. */
export async function chooseOptions(answers) {
	for (const [itemKey, optionIndex] of Object.entries(answers)) {
		const item = await screen.findByTestId(`item-${itemKey}`);
		await fireEventAsync.press(within(item).getAllByRole('radio')[optionIndex]);
	}
}

/** Waits until the evaluations that the server gives `apiUser` match `expected`. */
export function expectServerEvaluations(apiUser, expected) {
	return waitFor(async () => {
		expect((await pullAll(apiUser)).records.evaluation).toMatchObject(expected);
	});
}
