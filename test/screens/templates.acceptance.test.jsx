import { screen } from '@testing-library/react-native';
import { setSubscription } from '../support/apiUsers.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

async function addSymptomItem(symptom, points) {
	await pressButton('Add item');
	await fillField('Question or label', symptom);
	await fillField('Option 1', `${symptom} absent`);
	await fillField('Option 2', `${symptom} present`);
	await fillField('Points of option 2', points);
	await pressButton('Done');
}

async function addBand({ label, from, to, priority }) {
	await pressButton('Add band');
	await fillField('Name', label);
	await fillField('From', from);
	await fillField('To', to);
	await pressControl('radio', priority);
	await pressButton('Done');
}

async function publishFlareScreen() {
	await pressButton('Templates');
	await pressButton('Create a template');
	await pressButton('Start from scratch');
	await fillField('Title', 'Flare screen');
	await pressControl('tab', 'Items');
	await addSymptomItem('Pain', '8');
	await addSymptomItem('Swelling', '6');
	await addSymptomItem('Fever', '6');
	await pressControl('tab', 'Scoring');
	await addBand({ label: 'Flare', from: '10', to: '20', priority: 'High priority' });
	await addBand({ label: 'Stable', from: '0', to: '9', priority: 'No priority' });
	await pressButton('Publish');
	await pressButton('Publish now');
	await screen.findByText('Published');
	await pressButton('Back');
}

test('a built template whose options sum to 14 in a high band from 10 to 20 gives high priority', async () => {
	const { owner, space } = await createPractice(server);
	await setSubscription(server, owner, { status: 'active' });
	await renderApp({ server, user: owner, space, location: '/more' });
	await publishFlareScreen();
	await pressControl(/^(tab|button)$/, /^Patients/);
	await pressButton(/Moreau/);
	await pressButton('Choose a score');
	await pressButton(/^Flare screen/);

	for (const label of ['Pain present', 'Swelling present', 'Fever absent']) {
		await pressControl('radio', label);
	}
	await pressButton('Save');

	expect(await screen.findByTestId('score-total')).toHaveTextContent(/14 \/ 20Flare/);
	await pressButton('Done');
	expect(await screen.findByLabelText('High priority')).toBeOnTheScreen();
});
