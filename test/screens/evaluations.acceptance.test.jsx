import { screen } from '@testing-library/react-native';
import { setSubscription } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { chooseOptions } from '../support/evaluationActions.js';
import { buildEvaluation, buildPhq9Answers, buildTemplate } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
});

function renderRecord() {
	return renderApp({ server, user: owner, space, location: `/patient/${patient.id}` });
}

function buildSymptomItem(key, points) {
	const options = [
		{ label: 'Absent', points: 0 },
		{ label: 'Present', points },
	];
	return { key, label: key, type: 'single', required: true, options };
}

function pushPhq9(total, date) {
	const values = { patientId: patient.id, answers: buildPhq9Answers(total), date };
	return pushRecord(owner, space, 'evaluation', buildEvaluation(values));
}

test('options that sum to 14 in a high band from 10 to 20 give the patient high priority', async () => {
	await setSubscription(server, owner, { status: 'active' });
	const template = buildTemplate({
		title: 'Flare screen',
		items: [
			buildSymptomItem('pain', 8),
			buildSymptomItem('swelling', 6),
			buildSymptomItem('fever', 6),
		],
		bands: [
			{ from: 0, to: 9, label: 'Stable', priority: 'none' },
			{ from: 10, to: 20, label: 'Flare', priority: 'high' },
		],
	});
	await pushRecord(owner, space, 'template', template);
	await renderRecord();
	await pressButton('Choose a score');
	await fillField('Name, abbreviation or condition', 'flare screen');
	await pressButton(/^Flare screen/);

	await chooseOptions({ pain: 1, swelling: 1, fever: 0 });
	await pressButton('Save');

	expect(await screen.findByTestId('score-total')).toHaveTextContent(/14 \/ 20Flare/);
	await pressButton('Done');
	expect(await screen.findByLabelText('High priority')).toBeOnTheScreen();
});

test('two evaluations of one score give a curve with 2 points and band lines', async () => {
	await pushPhq9(8, '2026-07-02T12:00:00.000Z');
	await pushPhq9(16, '2026-11-19T12:00:00.000Z');
	await renderRecord();

	await pressControl('tab', 'Charts');

	expect(await screen.findAllByTestId('chart-point')).toHaveLength(2);
	for (const bandLimit of [5, 10, 15, 20]) {
		expect(screen.getByTestId(`grid-line-${bandLimit}`)).toBeOnTheScreen();
	}
});
