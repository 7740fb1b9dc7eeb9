import { act, screen } from '@testing-library/react-native';
import { pushRecord } from '../support/changes.js';
import { buildPatient } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { PHONE_SIZE, setWindowSize, TABLET_SIZE } from '../support/windowSize.js';

const SEARCH_LABEL = 'Name or record number';

let server;
let practice;
let recordLocation;

beforeAll(async () => {
	server = await startServerProcess();
	practice = await createPractice(server);
	const pushPatient = (values) =>
		pushRecord(practice.owner, practice.space, 'patient', buildPatient(values));
	const patient = await pushPatient({ lastName: 'Abara', firstName: 'Nneka' });
	await pushPatient({ lastName: 'Brandt', firstName: 'Otto' });
	recordLocation = `/patient/${patient.id}`;
});
afterAll(() => server.stop());

function renderOnTablet(location) {
	setWindowSize(TABLET_SIZE);
	return renderApp({ server, user: practice.owner, space: practice.space, location });
}

function resizeWindow(size) {
	return act(async () => setWindowSize(size));
}

test('shows an empty pane until a patient is chosen', async () => {
	await renderOnTablet('/patients');

	expect(await screen.findByText('No record open')).toBeOnTheScreen();
});

test('marks the row of a record that a link opened', async () => {
	await renderOnTablet(recordLocation);

	expect(await screen.findByRole('button', { name: /Abara, Nneka/ })).toBeSelected();
	expect(screen.getByRole('button', { name: /Brandt, Otto/ })).not.toBeSelected();
});

test('replaces the open record when another row is pressed', async () => {
	await renderOnTablet(recordLocation);

	await pressButton(/Brandt, Otto/);

	expect(await screen.findByRole('heading', { name: 'Brandt, Otto' })).toBeOnTheScreen();
	expect(screen.queryByRole('heading', { name: 'Abara, Nneka' })).toBeNull();
});

test('keeps the search when a record opens', async () => {
	await renderOnTablet('/patients');
	await fillField(SEARCH_LABEL, 'aba');

	await pressButton(/Abara, Nneka/);

	await screen.findByRole('heading', { name: 'Abara, Nneka' });
	expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('aba');
});

test('selects a patient who is registered while another record is open', async () => {
	await renderOnTablet(recordLocation);
	await pressButton('Add patient');
	await fillField('Last name', 'Castro');
	await fillField('First name', 'Rui');
	await fillField('Birth date', '02051990');

	await pressButton('Save');

	expect(
		await screen.findByRole('button', { name: /Castro, Rui/, selected: true }),
	).toBeOnTheScreen();
});

test('opens another tab from the tab bar below a record', async () => {
	await renderOnTablet(recordLocation);

	await pressControl('tab', 'More');

	expect(await screen.findByRole('button', { name: 'Space settings' })).toBeOnTheScreen();
});

test('keeps the record and its tab, without the list, when the window narrows', async () => {
	await renderOnTablet(recordLocation);
	await pressControl('tab', 'Treatments');

	await resizeWindow(PHONE_SIZE);

	expect(screen.getByRole('tab', { name: 'Treatments' })).toBeSelected();
	expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

test('keeps the text of an open sheet when the window narrows', async () => {
	await renderOnTablet('/patient-form');
	await fillField('Last name', 'Duarte');

	await resizeWindow(PHONE_SIZE);

	expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Duarte');
});
