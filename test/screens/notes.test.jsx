import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildDelete, buildUpdate, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { buildConsultation, buildEvaluation, buildPatient } from '../support/factories.js';
import {
	getNewNoteLocation,
	getTimelineLocation,
	typeNoteEdit,
	waitForServerNotes,
} from '../support/noteScreens.js';
import { createColleague } from '../support/practice.js';
import { launchApp, renderApp } from '../support/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createSyncedPractice } from '../support/testDevice.js';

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

function launchTimeline() {
	return launchApp(server, device, getTimelineLocation(patient));
}

describe('Timeline', () => {
	test('opens offline from the cached session', async () => {
		device.services.network.setOnline(false);

		await launchTimeline();

		expect(await screen.findByRole('button', { name: /First/ })).toHaveTextContent(
			/Dr Alex Martin/,
		);
	});

	test('lists only the selected kind', async () => {
		await pushRecord(owner, space, 'consultation', buildConsultation({ patientId: patient.id }));
		await pushRecord(owner, space, 'evaluation', buildEvaluation({ patientId: patient.id }));
		await launchTimeline();
		await screen.findByText('Consultation · Follow-up');

		await pressControl('radio', 'Evaluations');

		expect(await screen.findByText('9 / 27')).toBeOnTheScreen();
		expect(screen.queryByText(/First|Follow-up/)).not.toBeOnTheScreen();
	});

	test('tells a member with notes=none that notes are not shared', async () => {
		const user = await createColleague(server, space, { evaluations: 'view' });

		await renderApp({ server, user, space, location: getTimelineLocation(patient) });

		expect(await screen.findByText(/Not shared with you: .*Notes/)).toBeOnTheScreen();
		expect(screen.queryByText('First')).not.toBeOnTheScreen();
	});
});

describe('note sheet', () => {
	test('offers a member with notes=view neither edit nor delete', async () => {
		const user = await createColleague(server, space, { notes: 'view' });
		await renderApp({ server, user, space, location: getTimelineLocation(patient) });

		await pressButton(/First/);

		expect(await screen.findByText(/You can read notes here/)).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: /^(Edit|Delete note)$/ })).not.toBeOnTheScreen();
	});

	test('deletes a note after a confirmation', async () => {
		await launchTimeline();
		await pressButton(/First/);

		await pressButton('Delete note');
		await pressButton('Delete');

		await waitForServerNotes(owner, []);
	});

	test('refuses a 2 MB note and keeps its text', async () => {
		const text = 'x'.repeat(2_100_000);
		await launchApp(server, device, getNewNoteLocation(patient));
		await fillField('Note', text);

		await pressButton('Save');

		expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
		expect(screen.getByLabelText('Note').props.value).toHaveLength(text.length);
	});

	test('shows an error and keeps the text when storage refuses the write', async () => {
		await launchApp(server, device, getNewNoteLocation(patient));
		await screen.findByLabelText('Note');
		device.services.keyValueStore.setFull(true);
		await fillField('Note', 'Typed text');

		await pressButton('Save');

		expect(await screen.findByText(/could not be saved on your device/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed text');
	});
});

describe('while a note is being typed', () => {
	test('a colleague’s edit is announced and does not replace the text', async () => {
		const colleague = await createColleague(server, space);
		await launchTimeline();
		await typeNoteEdit('First', 'Typed text');

		await pushChanges(colleague, [buildUpdate('note', note, { text: 'Their text' })]);

		expect(await screen.findByText('Jonas Lind changed this note')).toBeOnTheScreen();
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed text');
	});

	test('deleting the note elsewhere makes Save add a new one', async () => {
		await launchTimeline();
		await typeNoteEdit('First', 'Typed text');
		await pushChanges(owner, [buildDelete('note', note)]);
		await screen.findByText('This note was deleted while you were editing');

		await pressButton('Save');

		await waitForServerNotes(owner, ['Typed text']);
	});

	test('deleting the patient elsewhere leaves the text to copy', async () => {
		await launchApp(server, device, getNewNoteLocation(patient));
		await fillField('Note', 'Typed text');
		await pushChanges(owner, [buildDelete('patient', patient)]);

		await pressButton('Copy text');

		expect(device.services.clipboard.getText()).toBe('Typed text');
	});

	test('hiding the notes section keeps the text on screen', async () => {
		const user = await createColleague(server, space);
		await renderApp({ server, user, space, location: getTimelineLocation(patient) });
		await typeNoteEdit('First', 'Typed text');

		const access = { role: 'member', permissions: { ...space.permissions, notes: 'none' } };
		await owner.patch(`/spaces/${space.id}/members/${user.user.id}`, access);

		expect(await screen.findByText('You can no longer write notes here')).toBeOnTheScreen();
		expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed text');
	});
});

describe('drafts', () => {
	/** Holds the reads of cached notes until the returned function is called. */
	function pauseNoteReads({ keyValueStore }) {
		let resumeReads;
		const resumption = new Promise((resolve) => {
			resumeReads = resolve;
		});
		const { multiGet } = keyValueStore;
		keyValueStore.multiGet = async (keys) => {
			if (keys.some((key) => key.includes('/note/'))) await resumption;
			return multiGet(keys);
		};
		return resumeReads;
	}

	test('an edit restored after a restart conflicts with a colleague’s later edit', async () => {
		const colleague = await createColleague(server, space);
		const { unmount } = await launchTimeline();
		await typeNoteEdit('First', 'Typed text');
		await unmount();
		await pushChanges(colleague, [buildUpdate('note', note, { text: 'Their text' })]);
		await launchTimeline();

		await pressButton(/Their text/);
		await pressButton('Save');

		await waitForServerNotes(owner, ['Typed text']);
		expect((await pullAll(owner)).records.conflict).toMatchObject([
			{ replacedValue: 'Their text' },
		]);
	});

	test('a note kept as a draft continues from the Timeline', async () => {
		await launchTimeline();
		await pressButton('Add to record');
		await pressButton('Add note');
		await fillField('Note', 'Typed text');
		await pressButton('Close');
		await pressButton('Keep as draft');

		await pressButton('Continue your draft note');

		expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Typed text');
	});

	test('one patient’s draft and slowly loading notes never reach the next patient', async () => {
		const nextPatient = await pushRecord(
			owner,
			space,
			'patient',
			buildPatient({ lastName: 'Bauer' }),
		);
		await device.sync();
		const resumeNoteReads = pauseNoteReads(device.services);
		await launchApp(server, device, getNewNoteLocation(patient));
		await fillField('Note', 'About Moreau');

		await act(async () => router.setParams({ patientId: nextPatient.id }));
		resumeNoteReads();

		expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
		await act(async () => router.replace(getTimelineLocation(nextPatient)));
		expect(await screen.findByText('Nothing in the timeline yet')).toBeOnTheScreen();
		expect(screen.queryByText(/draft/)).not.toBeOnTheScreen();
	});
});
