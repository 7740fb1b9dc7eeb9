import { act, screen, waitFor } from '@testing-library/react-native';
import * as appointmentFormat from '@/lib/calendar/formatAppointment';
import * as dateFormat from '@/lib/formatDate';
import * as patientFormat from '@/lib/patients/formatPatient';
import { buildUpdate, pushChanges, pushRecord } from '../support/changes.js';
import {
	buildAppointment,
	buildEvaluation,
	buildNote,
	buildPatient,
	buildPhq9Answers,
} from '../support/factories.js';
import { createPractice } from '../support/practice.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField } from '../support/screenActions.js';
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
afterEach(() => jest.restoreAllMocks());

/** A row calls the formatter on each render, so its distinct arguments tell which rows rendered. */
function spyOnRenders(formatModule, formatterName) {
	const spy = jest.spyOn(formatModule, formatterName);
	return () => [...new Set(spy.mock.calls.map(([argument]) => argument))];
}

const pushChild = (entity, payload) =>
	pushRecord(owner, space, entity, { ...payload, patientId: patient.id });

describe('patient list', () => {
	beforeEach(async () => {
		await pushRecord(owner, space, 'patient', buildPatient({ lastName: 'Morel' }));
		await pushRecord(owner, space, 'patient', buildPatient({ lastName: 'Zola' }));
		await renderApp({ server, user: owner, space });
		await screen.findAllByText(/No consultation yet/);
	});

	test('typing a search renders none of the remaining rows again', async () => {
		const listRenderedPatients = spyOnRenders(patientFormat, 'formatPatientName');

		await fillField('Name or record number', 'mor');

		expect(screen.queryByText(/Zola/i)).toBeNull();
		expect(listRenderedPatients()).toEqual([]);
	});

	test("an incoming evaluation renders only its patient's row", async () => {
		const listRenderedPatients = spyOnRenders(patientFormat, 'formatPatientName');

		await act(() => pushChild('evaluation', buildEvaluation({ answers: buildPhq9Answers(22) })));

		await waitFor(() => expect(listRenderedPatients()).toEqual([patient]));
	});
});

test('an incoming edit of a note renders only its Timeline row', async () => {
	const note = await pushChild('note', buildNote({ text: 'First note' }));
	await pushChild('note', buildNote({ text: 'Second note' }));
	await renderApp({ server, user: owner, space, location: `/patient/${patient.id}?tab=timeline` });
	await screen.findByText('First note');
	const listRenderedDates = spyOnRenders(dateFormat, 'formatTime');

	await act(() => pushChanges(owner, [buildUpdate('note', note, { text: 'Edited note' })]));

	await screen.findByText('Edited note');
	expect(listRenderedDates()).toEqual([note.createdAt]);
});

test('an incoming edit of an appointment renders only its calendar row', async () => {
	const getTodayAt = (hour) => new Date(new Date().setHours(hour, 0)).toISOString();
	const appointment = await pushChild('appointment', buildAppointment({ start: getTodayAt(9) }));
	await pushChild('appointment', buildAppointment({ start: getTodayAt(14), durationMin: 20 }));
	await renderApp({ server, user: owner, space, location: '/calendar' });
	await screen.findByText(/^20\smin/);
	const listRenderedDurations = spyOnRenders(appointmentFormat, 'formatDuration');

	await act(() =>
		pushChanges(owner, [buildUpdate('appointment', appointment, { durationMin: 45 })]),
	);

	await screen.findByText(/^45\smin/);
	expect(listRenderedDurations()).toEqual([45]);
});
