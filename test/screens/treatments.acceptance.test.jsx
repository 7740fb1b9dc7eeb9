import { screen, waitFor } from '@testing-library/react-native';
import { createSpace, signInUser } from '../support/apiUsers.js';
import { pullAll, pushRecord } from '../support/changes.js';
import { buildPatient } from '../support/factories.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

test('amoxicillin for a patient allergic to penicillin is saved once the warning is acknowledged', async () => {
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
	await waitFor(async () =>
		expect((await pullAll(owner)).records.treatment).toMatchObject([
			{
				rxcui: '308191',
				ingredients: ['amoxicillin'],
				allergyAcknowledgement: { allergies: ['penicillin'] },
				acknowledgedBy: owner.user.id,
			},
		]),
	);
});
