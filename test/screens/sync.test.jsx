import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { addMember, createSpace, signInUser } from '../support/apiUsers.js';
import {
	buildDelete,
	pullAll,
	pushChanges,
	pushConcurrentEdits,
	pushRecord,
} from '../support/changes.js';
import {
	buildEvaluation,
	buildPatient,
	buildPhq9Answers,
	buildTreatment,
} from '../support/factories.js';
import { getNewNoteLocation, getTimelineLocation, pullNoteTexts } from '../support/noteScreens.js';
import { createColleague } from '../support/practice.js';
import { launchApp, renderApp } from '../support/renderApp.jsx';
import { buildPdfBytes } from '../support/sampleFiles.js';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import {
	createSyncedPractice,
	createTestDevice,
	saveNote,
	saveNoteDraft,
} from '../support/testDevice.js';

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

const getMemberPath = ({ user }) => `/spaces/${space.id}/members/${user.id}`;

describe('Not sent', () => {
	function saveInvalidEvaluation() {
		const answers = { ...buildPhq9Answers(0), q1: 99 };
		const values = buildEvaluation({ patientId: patient.id, answers });
		return device.getActions().createRecord('evaluation', values);
	}

	test('lists an invalid evaluation with its reason, while the notes around it sync', async () => {
		await saveNote(device, patient, 'Before');
		await saveInvalidEvaluation();
		await saveNote(device, patient, 'After');
		await launchApp(server, device, '/');

		await pressButton('1 not sent');

		expect(await screen.findByRole('button', { name: /PHQ-9/ })).toHaveTextContent(/not valid/);
		expect(await pullNoteTexts(owner)).toEqual(['First', 'Before', 'After']);
	});

	test('discards an item after a confirmation', async () => {
		await saveInvalidEvaluation();
		await launchApp(server, device, '/sync');
		await pressButton(/not valid/);

		await pressButton('Discard');
		await pressButton('Discard for good');

		expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
	});

	test('sends a refused note on a retry once the member may edit notes', async () => {
		const colleague = await createColleague(server, space, { notes: 'view' });
		const colleagueDevice = await createTestDevice({ server, user: colleague, space });
		await saveNote(colleagueDevice, patient, 'Refused');
		await launchApp(server, colleagueDevice, '/sync');
		await pressButton(/You no longer have access/);
		await owner.patch(getMemberPath(colleague), { role: 'member', permissions: space.permissions });

		await pressButton('Try again');

		await screen.findByText('Up to date');
		expect(await pullNoteTexts(owner)).toEqual(['First', 'Refused']);
	});

	test('retries a refused patient and its note in order', async () => {
		const colleague = await createColleague(server, space);
		const colleagueDevice = await createTestDevice({ server, user: colleague, space });
		const refusedPatient = await colleagueDevice
			.getActions()
			.createRecord('patient', buildPatient());
		await saveNote(colleagueDevice, refusedPatient, 'Refused');
		await colleagueDevice.sync();
		await owner.patch(getMemberPath(colleague), { role: 'member', permissions: space.permissions });
		await launchApp(server, colleagueDevice, '/sync');

		await pressButton('Try all again');

		await screen.findByText('Up to date');
		expect(await pullNoteTexts(owner)).toEqual(['First', 'Refused']);
	});

	test('saves the edit of a deleted note as a new note', async () => {
		await device.getActions().updateRecord('note', note, { text: 'Edited' });
		await pushChanges(owner, [buildDelete('note', note)]);
		await launchApp(server, device, '/sync');
		await pressButton(/Someone deleted it first/);

		await pressButton('Save as a new note');

		await screen.findByText('Up to date');
		expect(await pullNoteTexts(owner)).toEqual(['Edited']);
	});

	test('does not open an unsent report for a member who has been removed', async () => {
		const user = await createColleague(server, space, space.permissions);
		const colleagueDevice = await createTestDevice({ server, user, space });
		const report = { patientId: patient.id, kind: 'report', title: 'A', mime: 'application/pdf' };
		await colleagueDevice.getActions().createAttachment(report, buildPdfBytes());
		await owner.delete(getMemberPath(user)).expect(204);
		await colleagueDevice.sync();
		await launchApp(server, colleagueDevice, '/sync');

		await pressButton(/no longer/i);

		await screen.findByRole('button', { name: 'Discard' });
		expect(screen.queryByRole('button', { name: /^Share/ })).not.toBeOnTheScreen();
	});

	test('lets a member who loses their only space copy the text that they were typing', async () => {
		const user = await createColleague(server, space);
		const location = getNewNoteLocation(patient);
		const { services } = await renderApp({ server, user, space, location });
		await fillField('Note', 'Typed text');
		await owner.delete(getMemberPath(user)).expect(204);

		await pressButton('1 not sent');
		await pressButton(/Typed text/);
		await pressButton('Copy text');

		expect(services.clipboard.getText()).toBe('Typed text');
	});
});

test('a draft in a space that is not selected continues in its form', async () => {
	const otherSpace = await createSpace(await signInUser(server));
	await addMember(server, otherSpace, owner, { permissions: { identity: 'view' } });
	device = await createTestDevice({ server, user: owner, space: otherSpace });
	await saveNoteDraft(device, patient, 'Half a sentence');
	await launchApp(server, device, '/more');
	await pressButton(/^Sync/);
	await pressButton(/Half a sentence/);

	await pressButton('Continue editing');

	expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a sentence');
});

test('the draft of a deleted patient can still be copied after a restart', async () => {
	await saveNoteDraft(device, patient, 'Typed text');
	await pushChanges(owner, [buildDelete('patient', patient)]);
	await device.sync();
	await launchApp(server, device, '/more');

	await pressButton('Sync');
	await pressButton(/Typed text/);
	await pressButton('Copy text');

	expect(device.services.clipboard.getText()).toBe('Typed text');
});

describe('a pending note', () => {
	beforeEach(() => saveNote(device, patient, 'Pending'));

	test('is counted in the banner while the server is unreachable', async () => {
		const httpAdapter = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

		await renderApp({ server, services: { ...device.services, httpAdapter } });

		expect(await screen.findByText('Server unreachable · 1 change waiting')).toBeOnTheScreen();
	});

	test('is sent when its author signs in again after the session expired', async () => {
		await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [owner.user.id]);
		await launchApp(server, device, '/');

		await fillField('E-mail address', owner.user.email);
		await pressButton('Send code');
		await screen.findByText('Check your e-mail');
		await fillField('Sign-in code', await server.mailbox.getLatestCode(owner.user.email));

		await waitFor(async () => {
			const { rows } = await server.pool.query('SELECT text FROM notes WHERE patient_id = $1', [
				patient.id,
			]);
			expect(rows).toContainEqual({ text: 'Pending' });
		});
	});
});

describe('conflicts', () => {
	test('putting a prescription back restores its dose and frequency together', async () => {
		const values = buildTreatment({ patientId: patient.id });
		const treatment = await pushRecord(owner, space, 'treatment', values);
		const replacedEdit = { dose: '25 mg', frequency: 'twice daily' };
		await pushConcurrentEdits(owner, 'treatment', treatment, [
			replacedEdit,
			{ dose: '100 mg', frequency: 'once daily' },
		]);
		await launchApp(server, device, '/sync');
		await pressButton(/Prescription replaced by Dr Alex Martin/);

		await pressButton(/Put this back/);

		await screen.findByText('Up to date');
		expect((await pullAll(owner)).records.treatment).toMatchObject([replacedEdit]);
	});

	test('keeping the current birth date resolves the conflict without a change', async () => {
		await pushConcurrentEdits(owner, 'patient', patient, [
			{ birthDate: '1959-03-15' },
			{ birthDate: '1959-03-16' },
		]);
		await launchApp(server, device, '/sync');
		await pressButton(/Birth date replaced/);

		await pressButton(/Keep this/);

		await screen.findByText('Up to date');
		expect((await pullAll(owner)).records.patient).toMatchObject([{ birthDate: '1959-03-16' }]);
	});

	test('texts that arrive during a merge stay in conflict after it is saved', async () => {
		await pushConcurrentEdits(owner, 'note', note, [{ text: 'One.' }, { text: 'Two.' }]);
		await launchApp(server, device, getTimelineLocation(patient));
		await pressButton('Edited in two places');
		await pushConcurrentEdits(owner, 'note', note, [{ text: 'Three.' }, { text: 'Four.' }]);
		await screen.findByText('Three.');

		await pressButton('Save');

		await waitFor(async () => {
			const openConflicts = (await pullAll(owner)).records.conflict.filter(
				({ resolvedAt }) => !resolvedAt,
			);
			expect(openConflicts.map(({ replacedValue }) => replacedValue)).toEqual([
				'Two.',
				'Three.',
				'Four.',
			]);
		});
	});

	test('a conflict in a space that is not selected can be merged', async () => {
		await pushConcurrentEdits(owner, 'note', note, [{ text: 'One.' }, { text: 'Two.' }]);
		const user = await createColleague(server, space);
		await renderApp({
			server,
			user,
			space: await createSpace(user, 'Own space'),
			location: '/sync',
		});
		await pressButton(/Moreau.*Clinic A/);

		await fillField('Merged note', 'Merged.');
		await pressButton('Save');

		await screen.findByText('Up to date');
		expect(await pullNoteTexts(owner)).toEqual(['Merged.']);
	});

	test('a member with notes=view sees the replaced text and cannot resolve it', async () => {
		await pushConcurrentEdits(owner, 'note', note, [{ text: 'One.' }, { text: 'Two.' }]);
		const user = await createColleague(server, space, { notes: 'view' });
		await renderApp({ server, user, space, location: getTimelineLocation(patient) });

		await pressButton('Edited in two places');

		expect(await screen.findByText('One.')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: /Save|this/ })).not.toBeOnTheScreen();
	});
});
