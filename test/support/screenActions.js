import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role, name) {
	await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
	return pressControl('button', name);
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function fillField(label, text) {
	await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
