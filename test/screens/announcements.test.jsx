import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

beforeEach(async () => {
	const { owner, space, patient } = await createPractice(server);
	await renderApp({
		server,
		user: owner,
		space,
		location: `/patient-form?patientId=${patient.id}`,
	});
});

function expectAnnouncement(message) {
	return waitFor(() =>
		expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
			queue: true,
		}),
	);
}

test('announces a validation error with the label of its field', async () => {
	await fillField('Last name', '');

	await pressButton('Save');

	await expectAnnouncement('Last name: This is required.');
});

test('announces the toast that confirms a save', async () => {
	await fillField('Last name', 'Duarte');

	await pressButton('Save');

	await expectAnnouncement('Patient saved');
});
