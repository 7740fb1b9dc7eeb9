import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { changeAccess } from '../support/apiUsers.js';
import { uploadAttachment } from '../support/attachments.js';
import { buildOpening, readAuditEvents, sendDeviceEvents } from '../support/audit.js';
import { buildUpdate, pushChanges, pushRecord } from '../support/changes.js';
import { buildEvaluation, buildPatient } from '../support/factories.js';
import { createColleague } from '../support/practice.js';
import { launchApp, renderApp } from '../support/renderApp.jsx';
import { pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createSyncedPractice, saveNote } from '../support/testDevice.js';

let server;
let owner;
let space;
let patient;
let note;
let device;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	({ owner, space, patient, note, device } = await createSyncedPractice(server));
});

function setOnline(isOnline) {
	return act(async () => device.services.network.setOnline(isOnline));
}

function waitForEvents(kind, expectedEvents) {
	return waitFor(async () =>
		expect(await readAuditEvents(owner, space, { kind })).toMatchObject(expectedEvents),
	);
}

describe('History', () => {
	test("shows a colleague's edit of a note, with the text before it", async () => {
		const colleague = await createColleague(server, space);
		await pushChanges(colleague, [buildUpdate('note', note, { text: 'Second' })]);
		await launchApp(server, device, `/note-form?patientId=${patient.id}&noteId=${note.id}`);

		await pressButton('History');

		expect(await screen.findByText('Before')).toBeOnTheScreen();
		expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();
	});

	test('loads by itself once the device is back online', async () => {
		await setOnline(false);
		await launchApp(server, device, `/history?noteId=${note.id}`);
		await screen.findByText('Connection needed to load the history');

		await setOnline(true);

		expect(await screen.findByText('First')).toBeOnTheScreen();
	});

	test('says so when the note has not been sent', async () => {
		await setOnline(false);
		const unsentNote = await saveNote(device, patient, 'Unsent');

		await launchApp(server, device, `/history?noteId=${unsentNote.id}`);

		expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
	});

	test("drops the patient's name when identity is hidden while it is open", async () => {
		const colleague = await createColleague(server, space, { treatments: 'view' });
		await renderApp({
			server,
			user: colleague,
			space,
			location: `/history?patientId=${patient.id}`,
		});
		await screen.findByText(patient.lastName);

		await changeAccess(owner, space, colleague, { permissions: { treatments: 'view' } });

		await screen.findByText('Only the allergies are shared with you');
		expect(screen.queryByText(patient.lastName)).toBeNull();
	});
});

describe('what the device reports', () => {
	test('a record opened offline is in the log after reconnecting', async () => {
		await setOnline(false);
		await launchApp(server, device, '/patients');
		await pressButton(new RegExp(patient.lastName));

		await setOnline(true);

		await waitForEvents('opening', [{ patientId: patient.id }]);
	});

	test('a link to an evaluation counts as opening its patient', async () => {
		const values = buildEvaluation({ patientId: patient.id });
		const evaluation = await pushRecord(owner, space, 'evaluation', values);

		await launchApp(server, device, `/evaluation?evaluationId=${evaluation.id}`);

		await waitForEvents('opening', [{ patientId: patient.id }]);
	});

	test('switching the open record to another patient counts as opening them', async () => {
		const otherPatient = await pushRecord(owner, space, 'patient', buildPatient());
		await launchApp(server, device, `/patient/${patient.id}`);
		await waitForEvents('opening', [{ patientId: patient.id }]);

		await act(async () => router.setParams({ patientId: otherPatient.id }));

		await waitForEvents('opening', [{ patientId: otherPatient.id }, { patientId: patient.id }]);
	});

	test('sharing a report is in the log', async () => {
		const report = await uploadAttachment(owner, patient, { kind: 'report' });
		await launchApp(server, device, `/attachment?attachmentId=${report.id}`);

		await pressButton('Share');

		await waitForEvents('export', [{ action: 'report_shared', entityId: report.id }]);
	});
});

describe('Audit log', () => {
	let colleague;

	beforeEach(async () => {
		colleague = await createColleague(server, space);
		const opening = buildOpening(patient, { occurredAt: '2025-03-03T09:00:00.000Z' });
		await sendDeviceEvents(colleague, space, [opening]);
	});

	async function launchFilteredLog(filterName, optionName) {
		await launchApp(server, device, '/audit-log');
		await pressButton(filterName);
		await pressControl('radio', optionName);
	}

	test('filtered by a member, lists only what they did, with the name of the patient', async () => {
		await launchFilteredLog('Member', 'Jonas Lind');

		expect(await screen.findByRole('button', { name: /Opened the record/ })).toHaveTextContent(
			/Moreau/,
		);
		expect(screen.queryByText('Added a note')).toBeNull();
	});

	test('filtered by dates, leaves out an older event', async () => {
		await launchFilteredLog('Dates', 'Last 7 days');

		await screen.findByText('Added a note');
		expect(screen.queryByText('Opened the record')).toBeNull();
	});

	test('shares the filtered events as a CSV file', async () => {
		const { sharedFiles } = device.services.sharing;
		await launchFilteredLog('Activity', 'Records opened');

		await pressButton('Export as CSV');

		await waitFor(() => expect(sharedFiles).toMatchObject([{ mime: 'text/csv' }]));
		const [, ...lines] = Buffer.from(sharedFiles[0].bytes).toString().trim().split('\r\n');
		expect(lines).toEqual([expect.stringMatching(/Jonas Lind.*patient_opened/)]);
	});

	test('is refused to a member who follows a link to it', async () => {
		await renderApp({ server, user: colleague, space, location: '/audit-log' });

		expect(await screen.findByText('Only the owner can do this')).toBeOnTheScreen();
	});
});
