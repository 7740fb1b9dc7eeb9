import { screen, waitFor } from '@testing-library/react-native';
import { setSubscription } from '../support/apiUsers.js';
import { pushRecord } from '../support/changes.js';
import { chooseOptions } from '../support/evaluationActions.js';
import { buildEvaluation, buildPhq9Answers, buildTemplate } from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { readReportText } from '../support/readReportText.js';
import { renderApp } from '../support/renderApp.jsx';
import { createReportPractice } from '../support/reportPractice.js';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';

let server;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());

function buildSymptomItem(key, points) {
	const options = [
		{ label: 'Absent', points: 0 },
		{ label: 'Present', points },
	];
	return { key, label: key, type: 'single', required: true, options };
}

test('check 3: options that sum to 14 in a high band from 10 to 20 give the patient high priority', async () => {
	const { owner, space, patient } = await createPractice(server);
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
	await renderApp({ server, user: owner, space, location: `/patient/${patient.id}` });
	await pressButton('Choose a score');
	await fillField('Name, abbreviation or condition', 'flare screen');
	await pressButton(/^Flare screen/);

	await chooseOptions({ pain: 1, swelling: 1, fever: 0 });
	await pressButton('Save');

	expect(await screen.findByTestId('score-total')).toHaveTextContent(/14 \/ 20Flare/);
	await pressButton('Done');
	expect(await screen.findByLabelText('High priority')).toBeOnTheScreen();
});

test('check 4: two evaluations of one score give a curve with 2 points and band lines', async () => {
	const { owner, space, patient } = await createPractice(server);
	function pushPhq9(total, date) {
		const values = { patientId: patient.id, answers: buildPhq9Answers(total), date };
		return pushRecord(owner, space, 'evaluation', buildEvaluation(values));
	}
	await pushPhq9(8, '2026-07-02T12:00:00.000Z');
	await pushPhq9(16, '2026-11-19T12:00:00.000Z');
	await renderApp({ server, user: owner, space, location: `/patient/${patient.id}` });

	await pressControl('tab', 'Charts');

	expect(await screen.findAllByTestId('chart-point')).toHaveLength(2);
	for (const bandLimit of [5, 10, 15, 20]) {
		expect(screen.getByTestId(`grid-line-${bandLimit}`)).toBeOnTheScreen();
	}
});

test('check 10: the report of a consultation is saved under Documents with its score and curve', async () => {
	const { owner, space } = await createReportPractice(server);
	const { services } = await renderApp({ server, user: owner, space });
	await pressButton(/Moreau, Hélène/);
	await pressControl('tab', 'Timeline');
	await pressButton(/Consultation · Follow-up/);

	await pressButton('Generate report');
	await pressButton('Preview report');
	await pressButton('Save');
	await pressButton('Done');
	await pressButton('Back');
	await pressControl('tab', 'Documents');
	await pressButton(/^Report \d+ /);
	await pressButton('Share');

	await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
	const text = readReportText(services.sharing.sharedFiles[0].bytes);
	expect(text).toMatch(/PHQ-9 .* 13 \/ 27 Moderate .* 3 Aug 2 Nov Minimal Mild/);
});
