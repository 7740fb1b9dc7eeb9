import { screen, waitFor } from '@testing-library/react-native';
import { Questionnaire } from '@/components/checkIn/Questionnaire';
import { PatientList } from '@/components/patients/PatientList';
import { CHECKPOINT_ENTRY_NAME } from '@/storage/loadCheckpoint';
import { pullAll } from '../support/changes.js';
import { waitForServerNotes } from '../support/noteScreens.js';
import { createPractice } from '../support/practice.js';
import { launchApp } from '../support/renderApp.jsx';
import { buildJpegBytes } from '../support/sampleFiles.js';
import { pressButton } from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice, saveNote } from '../support/testDevice.js';

jest.mock('@/components/checkIn/Questionnaire', () => ({ Questionnaire: jest.fn() }));
jest.mock('@/components/patients/PatientList', () => ({ PatientList: jest.fn() }));

let server;
let owner;
let space;
let patient;
let device;

beforeAll(async () => {
	server = await startServerProcess();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	device = await createTestDevice({ server, user: owner, space });
	Questionnaire.mockReset();
	PatientList.mockReset();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const findHeading = (name) => screen.findByRole('heading', { name });

function throwRenderError() {
	throw new Error('Rendering failed');
}

describe('after an error', () => {
	// React logs each error that a boundary catches.
	beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

	test('at start-up, a retry sends the queued note', async () => {
		await saveNote(device, patient, 'Queued');
		jest.spyOn(device.services.keyStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
		await launchApp(server, device);

		await pressButton('Try again');

		await waitForServerNotes(owner, ['Queued']);
	});

	test('on the first screen, the queued note is sent without a retry', async () => {
		await saveNote(device, patient, 'Queued');
		device.services.network.setOnline(false);
		PatientList.mockImplementation(throwRenderError);
		await launchApp(server, device);
		await findHeading('Something went wrong');

		device.services.network.setOnline(true);

		await waitForServerNotes(owner, ['Queued']);
	});

	test('on the first screen, the user can leave for Spaces', async () => {
		PatientList.mockImplementation(throwRenderError);
		await launchApp(server, device);

		await pressButton('Go to Spaces');

		expect(await findHeading('Spaces')).toBeOnTheScreen();
	});

	test('that does not recur, a retry shows the screen', async () => {
		PatientList.mockImplementation(throwRenderError);
		await launchApp(server, device);
		await findHeading('Something went wrong');
		PatientList.mockReset();

		await pressButton('Try again');

		expect(await findHeading('Patients')).toBeOnTheScreen();
	});

	test('in a check-in, staff can still end it', async () => {
		Questionnaire.mockImplementation(throwRenderError);
		await launchApp(server, device, `/evaluation-form?templateId=phq-2&patientId=${patient.id}`);
		await pressButton(/^Hand to the patient/);
		await findHeading('Please hand the device back');

		await pressButton('Staff');

		expect(await screen.findByRole('button', { name: /^Hand to the patient/ })).toBeOnTheScreen();
	});
});

describe('after Android kills the app behind the camera', () => {
	async function relaunchFromCamera(buttonName) {
		const { imagePicker } = device.services;
		const takePhoto = jest.spyOn(imagePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
		const { unmount } = await launchApp(server, device, `/attachment-form?patientId=${patient.id}`);
		await pressButton(buttonName);
		await waitFor(() => expect(takePhoto).toHaveBeenCalled());
		await unmount();
		imagePicker.queueInterruptedFile({ mime: 'image/jpeg', bytes: buildJpegBytes() });
		return launchApp(server, device);
	}

	test('the photo can be saved to the same patient', async () => {
		await relaunchFromCamera(/Take a photo/);

		await pressButton('Save');

		await waitFor(async () => {
			const { records } = await pullAll(owner);
			expect(records.attachment).toMatchObject([{ kind: 'photo', patientId: patient.id }]);
		});
	});

	test('a scan warns of missing pages', async () => {
		await relaunchFromCamera(/Scan pages/);

		expect(await screen.findByText('The scan was interrupted')).toBeOnTheScreen();
	});

	test('a second launch does not reopen the form', async () => {
		const { unmount } = await relaunchFromCamera(/Take a photo/);
		await findHeading('Add document or photo');
		await unmount();

		await launchApp(server, device);

		expect(await findHeading('Patients')).toBeOnTheScreen();
		expect(screen.queryByText('Add document or photo')).toBeNull();
	});
});

test('a link opens its patient when the first pull ended before its checkpoint', async () => {
	await device.getAccount().storage.writeValue(CHECKPOINT_ENTRY_NAME, null);

	await launchApp(server, device, `/patient/${patient.id}`);

	expect(await findHeading('Moreau, Hélène')).toBeOnTheScreen();
});
