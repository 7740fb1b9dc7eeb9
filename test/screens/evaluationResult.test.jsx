import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildUpdate, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { chooseOptions } from '../support/evaluationActions.js';
import { buildEvaluation, buildPhq9Answers } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { pressButton, waitForServerRecords } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createDevice } from '../support/testDevice.js';
import { createTestServices } from '../support/testServices.js';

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

function pushPhq9(total, date = '2026-11-19T12:00:00.000Z') {
	const values = { patientId: patient.id, answers: buildPhq9Answers(total), date };
	return pushRecord(owner, space, 'evaluation', buildEvaluation(values));
}

function renderResult(evaluation, options) {
	const location = `/evaluation?evaluationId=${evaluation.id}`;
	return renderApp({ server, user: owner, space, location, ...options });
}

function renderCharts() {
	return renderApp({ server, user: owner, space, location: `/patient/${patient.id}?tab=charts` });
}

describe('result', () => {
	test('marking a high result reviewed names the reviewer', async () => {
		await renderResult(await pushPhq9(22));

		await pressButton('Mark reviewed');

		expect(await screen.findByText(/^Reviewed by Dr Alex Martin/)).toBeOnTheScreen();
	});

	test('a correction changes the total and keeps the id and date', async () => {
		const evaluation = await pushPhq9(9);
		await renderResult(evaluation);
		await pressButton('More actions');
		await pressButton('Correct evaluation');

		await chooseOptions({ q4: 2 });
		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [
			{ id: evaluation.id, date: evaluation.date, total: 11 },
		]);
	});

	/** Leaves a correction of a total of 9 as a draft, and reopens it once the total is 3. */
	async function reopenOutdatedCorrection() {
		const evaluation = await pushPhq9(9);
		const location = `/evaluation-form?evaluationId=${evaluation.id}`;
		const { services, unmount } = await renderApp({ server, user: owner, space, location });
		await chooseOptions({ q4: 2 });
		await unmount();
		const otherChange = buildUpdate('evaluation', evaluation, { answers: buildPhq9Answers(3) });
		await pushChanges(owner, [otherChange]);
		await (await createDevice(services, space).relaunch()).sync();
		await renderApp({ server, services, location });
	}

	test('a correction conflicts with a change that arrived after it began', async () => {
		await reopenOutdatedCorrection();

		await pressButton('Save');

		await waitFor(async () => expect((await pullAll(owner)).records.conflict).toHaveLength(1));
	});

	test('a correction starts from the current answers once its draft is discarded', async () => {
		await reopenOutdatedCorrection();
		await pressButton('Discard draft');
		await pressButton('Discard');

		await chooseOptions(buildPhq9Answers(9));
		await pressButton('Save');

		await waitForServerRecords(owner, 'evaluation', [{ total: 9 }]);
	});

	test('a confirmed deletion reaches the server', async () => {
		await renderResult(await pushPhq9(9));
		const { cursor } = await pullAll(owner);
		await pressButton('More actions');
		await pressButton('Delete evaluation');

		await pressButton('Delete');

		await waitFor(async () => {
			const { records } = await pullAll(owner, cursor);
			expect(records.evaluation).toMatchObject([{ deletedAt: expect.any(String) }]);
		});
	});

	test('a member with evaluations=view can neither review nor repeat', async () => {
		const user = await createMember(server, space, { evaluations: 'view' });

		await renderResult(await pushPhq9(22), { user });

		expect(await screen.findByText('Needs review')).toBeOnTheScreen();
		expect(screen.queryByText(/Mark reviewed|Repeat/)).toBeNull();
	});

	test('a member with evaluations=none sees "Not shared with you"', async () => {
		const user = await createMember(server, space, { identity: 'view' });

		await renderResult(await pushPhq9(22), { user });

		expect(await screen.findByText('Not shared with you')).toBeOnTheScreen();
	});

	test('a device without the template shows the stored band', async () => {
		const catalogue = { getTemplate: () => undefined, listTemplates: () => [] };
		const services = createTestServices({ apiUrl: server.url, catalogue });

		await renderResult(await pushPhq9(22), { services });

		expect(await screen.findByText('Score not on this device')).toBeOnTheScreen();
		expect(screen.getByText('Severe')).toBeOnTheScreen();
	});
});

describe('charts', () => {
	test('a single evaluation shows "Two evaluations needed"', async () => {
		await pushPhq9(9);

		await renderCharts();

		expect(await screen.findByText('Two evaluations needed')).toBeOnTheScreen();
	});

	test('a point of the curve opens its evaluation', async () => {
		await pushPhq9(8, '2026-07-02T12:00:00.000Z');
		await pushPhq9(16);
		await renderCharts();

		await userEvent.press(await screen.findByRole('button', { name: /Jul 2026, 8, Mild$/ }));

		expect(await screen.findByTestId('score-total')).toHaveTextContent(/8 \/ 27Mild/);
	});

	test('comparing two evaluations counts the changed answers', async () => {
		await pushPhq9(9, '2026-07-02T12:00:00.000Z');
		await pushPhq9(13);
		await renderCharts();

		await pressButton('Compare answers');

		expect(await screen.findByText('2 answers of 9 changed')).toBeOnTheScreen();
	});
});

test('the Summary shows the measurements of a form without a total', async () => {
	const values = { patientId: patient.id, templateId: 'vital-signs', answers: { systolic: 134 } };
	await pushRecord(owner, space, 'evaluation', buildEvaluation(values));

	await renderApp({ server, user: owner, space, location: `/patient/${patient.id}` });

	expect(await screen.findByText('134 mmHg')).toBeOnTheScreen();
});
