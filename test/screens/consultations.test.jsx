import { act, screen, waitFor } from '@testing-library/react-native';
import { formatDate, formatTime } from '@/lib/formatDate';
import { buildDelete, buildUpdate, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { buildConsultation, buildEvaluation } from '../support/factories.js';
import { createManualClock } from '../support/manualClock.js';
import { createMember, createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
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

/** Waits until the server's consultations, deleted ones aside, match `expectedConsultations`. */
function waitForConsultations(expectedConsultations) {
	return waitFor(async () => {
		const { records } = await pullAll(owner);
		const consultations = records.consultation.filter(({ deletedAt }) => !deletedAt);
		expect(consultations).toMatchObject(expectedConsultations);
	});
}

async function pullConflicts() {
	return (await pullAll(owner)).records.conflict;
}

async function runPainScore() {
	await pressButton('Run a score');
	await fillField('Name, abbreviation or condition', 'Pain NRS');
	await pressButton(/^Pain NRS/);
	await pressControl('radio', /^3/);
	await pressButton('Save');
	await screen.findByRole('heading', { name: 'Consultation' });
}

describe('a new consultation', () => {
	async function typeNewConsultation(overrides) {
		const services = createTestServices({ apiUrl: server.url, ...overrides });
		const app = await renderApp({ server, user: owner, space, services });
		await pressButton(/Moreau, Hélène/);
		await pressButton('Start consultation');
		await fillField('Reason', 'Knee pain ');
		await fillField('Note', 'No swelling.');
		return app;
	}

	test('saved offline appears on the Timeline', async () => {
		const { services } = await typeNewConsultation();
		services.network.setOnline(false);

		await pressButton('Save');
		await pressControl('tab', 'Timeline');

		expect(await screen.findByText('Consultation · Knee pain')).toBeOnTheScreen();
	});

	test('keeps its text while a treatment is added, and then lists that treatment', async () => {
		const { services } = await typeNewConsultation();
		await act(async () => services.network.setOnline(false));

		await pressButton('Add a treatment');
		await fillField('Drug', 'Paracetamol');
		await pressButton('Save');

		expect(await screen.findByDisplayValue('No swelling.')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: /Paracetamol/ })).toBeOnTheScreen();
	});

	test('becomes the last consultation date in the patient list', async () => {
		await typeNewConsultation();

		await pressButton('Save');
		await screen.findByRole('tab', { name: 'Summary' });
		await pressButton('Back to Patients');

		expect(await screen.findByText(/Seen today/)).toBeOnTheScreen();
	});

	test('keeps its text and lists the result after a score is run offline', async () => {
		const { services } = await typeNewConsultation();
		services.network.setOnline(false);

		await runPainScore();

		expect(screen.getByLabelText('Note')).toHaveDisplayValue('No swelling.');
		expect(screen.getByRole('button', { name: /^Pain NRS/ })).toBeOnTheScreen();
	});

	test('saved again after a score is one record with its link and no conflict', async () => {
		await typeNewConsultation();
		await runPainScore();
		await fillField('Reason', 'Left knee pain');
		await fillField('Note', 'No swelling. Rest.');

		await pressButton('Save');

		await waitForConsultations([
			{ note: 'No swelling. Rest.', evaluationIds: [expect.any(String)] },
		]);
		expect(await pullConflicts()).toEqual([]);
	});

	test('is saved before its menu opens the record', async () => {
		await typeNewConsultation();

		await pressButton('More actions');
		await pressButton('Open record');

		expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
		await waitForConsultations([{ note: 'No swelling.' }]);
	});

	test('stays open with its text when storage refuses the save before a score', async () => {
		const { services } = await typeNewConsultation();
		services.keyValueStore.setFull(true);

		await pressButton('Run a score');

		expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('No swelling.');
	});

	test('is restored with its original date and time after a relaunch the next day', async () => {
		const clock = createManualClock();
		const startTime = clock.now();
		const { services, unmount } = await typeNewConsultation({ clock });
		await unmount();
		clock.advance({ hours: 25 });

		await renderApp({ server, services, location: `/consultation?patientId=${patient.id}` });

		expect(await screen.findByLabelText('Note')).toHaveDisplayValue('No swelling.');
		expect(screen.getByText(formatDate(startTime))).toBeOnTheScreen();
		expect(screen.getByLabelText('Time')).toHaveDisplayValue(formatTime(startTime));
	});
});

describe('a saved consultation', () => {
	let consultation;

	beforeEach(async () => {
		const patientId = patient.id;
		const evaluation = await pushRecord(owner, space, 'evaluation', buildEvaluation({ patientId }));
		const values = buildConsultation({ patientId, evaluationIds: [evaluation.id] });
		consultation = await pushRecord(owner, space, 'consultation', values);
	});

	function renderConsultation(user = owner) {
		const location = `/consultation?patientId=${patient.id}&consultationId=${consultation.id}`;
		return renderApp({ server, user, space, location });
	}

	async function typeEdit() {
		await renderConsultation();
		await pressButton('Edit');
		await fillField('Note', 'Stable. Walks daily.');
	}

	async function receiveUpdate(values) {
		await pushChanges(owner, [buildUpdate('consultation', consultation, values)]);
		await screen.findByText(/changed this consultation/);
	}

	test('shows the new text after an edit is saved', async () => {
		await typeEdit();

		await pressButton('Save');

		expect(await screen.findByText('Stable. Walks daily.')).toBeOnTheScreen();
	});

	test('keeps the typed note when another note arrives', async () => {
		await typeEdit();

		await receiveUpdate({ note: 'Dizzy twice.' });

		expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stable. Walks daily.');
	});

	test('keeps an incoming reason through two saves of the note', async () => {
		await typeEdit();
		await receiveUpdate({ reason: 'Dizziness' });
		await pressButton('Run a score');
		await pressButton('Close');
		await fillField('Note', 'Walks twice daily.');

		await pressButton('Save');

		await waitForConsultations([{ reason: 'Dizziness', note: 'Walks twice daily.' }]);
	});

	test('raises a conflict when the typed note is saved over an incoming one', async () => {
		await typeEdit();
		await receiveUpdate({ note: 'Dizzy twice.' });

		await pressButton('Save');

		await waitFor(async () => expect(await pullConflicts()).toMatchObject([{ field: 'note' }]));
	});

	test('is added again by a save after it was deleted elsewhere', async () => {
		await typeEdit();
		await pushChanges(owner, [buildDelete('consultation', consultation)]);
		await screen.findByText(/was deleted while you were editing/);

		await pressButton('Save');

		await waitForConsultations([
			{ note: 'Stable. Walks daily.', evaluationIds: consultation.evaluationIds },
		]);
	});

	test('is deleted from its editor with no question about the unsaved text', async () => {
		await typeEdit();
		await pressButton('More actions');
		await pressButton('Delete consultation');

		await pressButton('Delete');

		expect(await screen.findByText(/No consultation yet/)).toBeOnTheScreen();
		await waitForConsultations([]);
	});

	test('has no edit controls for a member with consultations=view', async () => {
		const permissions = { identity: 'view', consultations: 'view', evaluations: 'edit' };

		await renderConsultation(await createMember(server, space, permissions));

		expect(await screen.findByText('PHQ-9')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: /Edit|Run a score/ })).toBeNull();
		await pressButton('More actions');
		expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
	});

	test('hides its scores from a member without view on evaluations', async () => {
		const permissions = { identity: 'view', consultations: 'edit', documents: 'view' };

		await renderConsultation(await createMember(server, space, permissions));

		expect(await screen.findByText('Not shared with you')).toBeOnTheScreen();
		expect(screen.queryByText('PHQ-9')).toBeNull();
	});
});
