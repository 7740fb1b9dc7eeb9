import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role, name) {
	const control = await screen.findByRole(role, { name });
	// fireEventAsync would await the handler, which may itself be waiting for a dialog's answer.
	await act(async () => {
		fireEvent.press(control);
	});
}

export function pressButton(name) {
	return pressControl('button', name);
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function fillField(label, text) {
	await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
