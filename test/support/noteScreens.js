import { waitFor } from '@testing-library/react-native';
import { pullAll } from './changes.js';
import { fillField, pressButton } from './screenActions.js';

export const getTimelineLocation = (patient) => `/patient/${patient.id}?tab=timeline`;
export const getNewNoteLocation = (patient) => `/note-form?patientId=${patient.id}`;

export async function pullNoteTexts(apiUser) {
	const { records } = await pullAll(apiUser);
	return records.note.filter(({ deletedAt }) => !deletedAt).map(({ text }) => text);
}

export function waitForServerNotes(apiUser, expectedTexts) {
	return waitFor(async () => expect(await pullNoteTexts(apiUser)).toEqual(expectedTexts));
}

/** On the Timeline, opens the note that reads `currentText` and types `newText` over it. */
export async function typeNoteEdit(currentText, newText) {
	await pressButton(new RegExp(currentText));
	await pressButton('Edit');
	await fillField('Note', newText);
}
