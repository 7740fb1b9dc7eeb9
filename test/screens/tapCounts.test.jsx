import { screen, waitFor } from '@testing-library/react-native';
import { pullAll, pushRecord } from '../support/changes.js';
import { chooseOptions } from '../support/evaluationActions.js';
import { buildPatient, buildPhq9Answers } from '../support/factories.js';
import { pullNoteTexts } from '../support/noteScreens.js';
import { renderApp } from '../support/renderApp.jsx';
import { createReportPractice } from '../support/reportPractice.js';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

// Each press is a tap. So is filling a field, unless it takes the focus by itself.

let server;
let owner;
let space;
let patient;
let consultation;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	({ owner, space, patient, consultation } = await createReportPractice(server));
});

function renderAt(location) {
	return renderApp({ server, user: owner, space, location });
}

test('opening a patient by search takes two taps', async () => {
	await pushRecord(owner, space, 'patient', buildPatient({ lastName: 'Sánchez' }));
	await renderAt('/patients');

	await fillField('Name or record number', 'sanchez');
	await pressButton(/Sánchez/);

	expect(await screen.findByRole('heading', { name: /Sánchez/ })).toBeOnTheScreen();
});

test('adding a note from the record takes three taps', async () => {
	await renderAt(`/patient/${patient.id}`);

	await pressButton('Add to record');
	await pressButton('Add note');
	expect(await screen.findByLabelText('Note')).toHaveProp('autoFocus', true);
	await fillField('Note', 'Sleeps better');
	await pressButton('Save');

	await waitFor(async () => expect(await pullNoteTexts(owner)).toEqual(['Sleeps better']));
});

test('repeating a score of nine single-choice items takes eleven taps', async () => {
	await renderAt(`/patient/${patient.id}`);

	await pressButton('Repeat PHQ-9');
	await chooseOptions(buildPhq9Answers(17));
	await pressButton('Save');

	expect(await screen.findByTestId('score-total')).toHaveTextContent(/17 \/ 27.*Up 4 since/);
});

test('going from a consultation to the share sheet of its PDF takes three taps', async () => {
	const query = `patientId=${patient.id}&consultationId=${consultation.id}`;
	const { services } = await renderAt(`/consultation?${query}`);

	await pressButton('Generate report');
	await pressButton('Preview report');
	await pressButton('Share');

	await waitFor(() =>
		expect(services.sharing.sharedFiles).toMatchObject([{ mime: 'application/pdf' }]),
	);
});

test('registering a patient takes one sheet', async () => {
	await renderAt('/patients');

	await pressButton('Add patient');
	await fillField('Last name', 'Okafor');
	await fillField('First name', 'Ada');
	await fillField('Birth date', '02041950');
	await pressControl('radio', 'No known allergies');
	await pressButton('Save');

	expect(await screen.findByRole('heading', { name: /Okafor/ })).toBeOnTheScreen();
	await waitFor(async () =>
		expect((await pullAll(owner)).records.patient).toContainEqual(
			expect.objectContaining({ lastName: 'Okafor', hasNoKnownAllergies: true }),
		),
	);
});
