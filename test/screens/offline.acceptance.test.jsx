import { screen, waitFor } from '@testing-library/react-native';
import { getTimelineLocation, typeNoteEdit } from '../support/noteScreens.js';
import { createColleague } from '../support/practice.js';
import { launchApp } from '../support/renderApp.jsx';
import { fillField, pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createSyncedPractice, createTestDevice } from '../support/testDevice.js';

let server;
let practice;
let secondDevice;

beforeAll(async () => {
	server = await startServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
	practice = await createSyncedPractice(server);
	const colleague = await createColleague(server, practice.space);
	secondDevice = await createTestDevice({ server, user: colleague, space: practice.space });
	practice.device.services.network.setOnline(false);
});

function reconnectDevice() {
	practice.device.services.network.setOnline(true);
}

async function syncSecondDevice() {
	await secondDevice.sync();
	return secondDevice.listNoteTexts();
}

describe('check 6: a note added offline', () => {
	async function addNote() {
		await launchApp(server, practice.device, `/patient/${practice.patient.id}`);
		await pressButton('Add to record');
		await pressButton('Add note');
		await fillField('Note', 'Seen at home.');
		await pressButton('Save');
	}

	test('appears in the Timeline, and the banner counts one pending change', async () => {
		await addNote();

		expect(await screen.findByText('Seen at home.')).toBeOnTheScreen();
		expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
		expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
	});

	test('stops being pending and reaches a second device after a reconnect', async () => {
		await addNote();
		await screen.findByText('Not sent yet');

		reconnectDevice();

		await waitFor(() => expect(screen.queryByText(/waiting|Not sent yet/)).not.toBeOnTheScreen());
		expect(await syncSecondDevice()).toEqual(['First', 'Seen at home.']);
	});
});

describe('check 7: a note edited offline on two devices', () => {
	async function openMergeSheet() {
		await launchApp(server, practice.device, getTimelineLocation(practice.patient));
		await typeNoteEdit('First', 'Sleeps well. Walks daily.');
		await pressButton('Save');
		await screen.findByText('Not sent yet');
		const secondEdit = { text: 'Sleeps well. Dizzy twice.' };
		await secondDevice.getActions().updateRecord('note', practice.note, secondEdit);
		await secondDevice.sync();
		reconnectDevice();
		await pressButton('1 conflict');
		await pressButton(/Note edited in two places/);
	}

	test('is flagged as a conflict that shows both texts', async () => {
		await openMergeSheet();

		expect(await screen.findByText('Sleeps well. Walks daily.')).toBeOnTheScreen();
		expect(screen.getByText('Sleeps well. Dizzy twice.')).toBeOnTheScreen();
	});

	test('has the merged text on the second device and no conflict after a merge', async () => {
		await openMergeSheet();

		await pressButton('Save');

		expect(await screen.findByText('Up to date')).toBeOnTheScreen();
		expect(await syncSecondDevice()).toEqual(['Sleeps well. Dizzy twice. Walks daily.']);
	});
});
