import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pullAll } from './changes.js';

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

/** Waits until the `entity` records that `apiUser` pulls match `expected`, and returns them. */
export function waitForServerRecords(apiUser, entity, expected) {
	return waitFor(async () => {
		const { records } = await pullAll(apiUser);
		expect(records[entity]).toMatchObject(expected);
		return records[entity];
	});
}
