import { screen } from '@testing-library/react-native';
import { createSpace, signInUser } from '../support/apiUsers.js';
import { pullAll, pushRecord } from '../support/changes.js';
import { buildPatient } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { buildPdfBytes } from '../support/sampleFiles.js';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

test('check 2: a birth date in the future blocks the save with an error', async () => {
	const owner = await signInUser(server);
	await renderApp({ server, user: owner, space: await createSpace(owner) });
	await screen.findByText('No patients yet — add your first');
	await pressButton('Add patient');
	await fillField('Last name', 'Martin');
	await fillField('First name', 'Helene');
	await fillField('Birth date', '01012999');

	await pressButton('Save');

	expect(await screen.findByText('The birth date cannot be in the future.')).toBeOnTheScreen();
	expect((await pullAll(owner)).records.patient).toEqual([]);
});

test('check 8: amoxicillin for a patient allergic to penicillin is saved once the warning is acknowledged', async () => {
	const owner = await signInUser(server);
	const space = await createSpace(owner);
	await pushRecord(owner, space, 'patient', buildPatient({ allergies: ['penicillin'] }));
	await renderApp({ server, user: owner, space });
	await pressButton(/Moreau, Hélène/);
	await pressControl('tab', 'Treatments');
	await pressButton('Add treatment');
	await fillField('Drug', 'amox');
	await pressButton('amoxicillin');
	await pressButton('amoxicillin 500 MG Oral Capsule');
	expect(screen.getByText(/^Amoxicillin is a penicillin\./)).toBeOnTheScreen();

	await pressButton('Save');
	await pressButton('Acknowledge and save');

	expect(await screen.findByText(/^Acknowledged by Dr Alex Martin/)).toBeOnTheScreen();
	await waitForServerRecords(owner, 'treatment', [
		{
			rxcui: '308191',
			ingredients: ['amoxicillin'],
			allergyAcknowledgement: { allergies: ['penicillin'] },
			acknowledgedBy: owner.user.id,
		},
	]);
});

test('check 11: importing a 30 MB PDF is rejected with a size message, before the file is read', async () => {
	const { owner, patient } = await createPractice(server);
	const { services } = await renderApp({ server, user: owner, location: `/patient/${patient.id}` });
	const readFile = jest.spyOn(services.temporaryFiles, 'readFile');
	const bytes = buildPdfBytes('Scan', 30 * 1024 * 1024);
	services.documentPicker.queueFile({ name: 'scan.pdf', mime: 'application/pdf', bytes });

	await pressButton('Add to record');
	await pressButton('Add document or photo');
	await pressButton(/Import a file/);

	expect(await screen.findByText('This file is 30 MB. The limit is 25 MB.')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	expect(readFile).not.toHaveBeenCalled();
});
