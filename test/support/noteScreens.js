import { waitFor } from '@testing-library/react-native';
import { addMember, signInUser } from './apiUsers.js';
import { pullAll } from './changes.js';
import { renderApp } from './renderApp.jsx';
import { fillField, pressButton } from './screenActions.js';

export const getTimelineLocation = (patient) => `/patient/${patient.id}?tab=timeline`;
export const getNewNoteLocation = (patient) => `/note-form?patientId=${patient.id}`;

/** Opens the app on the storage of the test `device`, which must not be used to write afterwards. */
export function launchApp(server, device, location) {
	return renderApp({ server, services: device.services, location });
}

/** Adds "Jonas Lind" to `space`, with view on identity and `permissions`. */
export async function createColleague(server, space, permissions = { notes: 'edit' }) {
	const colleague = await signInUser(server, { displayName: 'Jonas Lind' });
	await addMember(server, space, colleague, { permissions: { identity: 'view', ...permissions } });
	return colleague;
}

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
