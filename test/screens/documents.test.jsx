import { screen, waitFor } from '@testing-library/react-native';
import { MAX_RETRY_COUNT } from '@/sync/attachments/uploadItems';
import { changeAccess } from '../support/apiUsers.js';
import { savePhoto, uploadAttachment, uploadPhoto } from '../support/attachments.js';
import { pushRecord } from '../support/changes.js';
import { buildConsultation } from '../support/factories.js';
import { createMember, createPractice } from '../support/practice.js';
import { launchApp } from '../support/renderApp.jsx';
import { buildJpegBytes, buildPdfBytes } from '../support/sampleFiles.js';
import {
	fillField,
	pressButton,
	pressControl,
	waitForServerRecords,
} from '../support/screenActions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDevice } from '../support/testDevice.js';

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
});
afterAll(() => server.stop());

const openTab = () => launchApp(server, device, `/patient/${patient.id}?tab=documents`);

async function openForm() {
	await openTab();
	await pressButton('Add document or photo');
}

async function takePhoto(buttonName, text) {
	device.services.imagePicker.queueFile({ mime: 'image/jpeg', bytes: buildJpegBytes(text) });
	await pressButton(buttonName);
}

describe('adding', () => {
	test('a photo offline shows it as waiting, and sends it on reconnect', async () => {
		device.services.network.setOnline(false);
		await openForm();
		await takePhoto(/Take a photo/);
		await fillField('Title', 'Left heel');
		await pressButton('Save');
		await screen.findByRole('button', { name: /^Left heel, Photo.*Not sent yet/ });
		await screen.findByText('Offline · 1 file waiting');

		device.services.network.setOnline(true);

		await waitForServerRecords(owner, 'attachment', [{ title: 'Left heel', kind: 'photo' }]);
	});

	test('two scanned pages stores one PDF and leaves no temporary file', async () => {
		await openForm();
		await takePhoto(/Scan pages/, 'First page');
		await takePhoto('Add page', 'Second page');

		await pressButton('Save');

		const [scan] = await waitForServerRecords(owner, 'attachment', [
			{ kind: 'scan', mime: 'application/pdf' },
		]);
		const { body } = await owner.get(`/attachments/${scan.id}`).responseType('blob');
		expect(body.toString().match(/<img/g)).toHaveLength(2);
		expect(device.services.temporaryFiles.files.size).toBe(0);
	});

	test('a photo from a consultation links it to that consultation', async () => {
		const values = buildConsultation({ patientId: patient.id });
		const { id } = await pushRecord(owner, space, 'consultation', values);
		await launchApp(server, device, `/consultation?patientId=${patient.id}&consultationId=${id}`);

		await pressButton('Add document or photo');
		await takePhoto(/Choose a photo/);
		await pressButton('Save');

		const [photo] = await waitForServerRecords(owner, 'attachment', [{ kind: 'photo' }]);
		await waitForServerRecords(owner, 'consultation', [{ attachmentIds: [photo.id] }]);
	});

	test.each([
		['letter.docx', 'application/msword', /^This file’s type is DOCX\./],
		['renamed.pdf', 'application/pdf', 'This file cannot be read. It may be damaged.'],
	])('%s, which is no PDF, says why it is refused', async (name, mime, expectedMessage) => {
		await openForm();
		device.services.documentPicker.queueFile({ name, mime, bytes: Buffer.from('Text') });

		await pressButton(/Import a file/);

		expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	});

	test('a photo with the camera denied leads to Settings', async () => {
		const openAppSettings = jest.spyOn(device.services, 'openAppSettings');
		device.services.imagePicker.denyCameraPermission();
		await openForm();

		await pressButton(/Take a photo/);
		await pressButton('Open Settings');

		expect(openAppSettings).toHaveBeenCalled();
	});
});

describe('the Documents tab', () => {
	test('filters by category', async () => {
		await uploadPhoto(owner, patient);
		await uploadAttachment(owner, patient);
		await openTab();

		await pressControl('radio', 'Photos 1');

		expect(screen.getByText('Left heel')).toBeOnTheScreen();
		expect(screen.queryByText('Discharge letter')).toBeNull();
	});

	test('sends a failed upload again from its retry button', async () => {
		const photo = await savePhoto(device, patient);
		const transfer = jest.spyOn(device.services, 'transferAdapter');
		for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount += 1) {
			transfer.mockRejectedValueOnce(new Error('Connection reset'));
			await device.getAccount().attachments.attemptUpload(photo.id);
		}
		await openTab();
		await screen.findByText('1 upload failed');

		await pressButton('Try again: Left heel');

		await waitForServerRecords(owner, 'attachment', [{ id: photo.id }]);
	});
});

describe('the viewer', () => {
	async function openLetter() {
		await uploadAttachment(owner, patient);
		await openTab();
		await pressButton(/^Discharge letter/);
	}

	test('shares the file under its title', async () => {
		await openLetter();

		await pressButton('Share');

		const expected = {
			fileName: 'Discharge letter.pdf',
			mime: 'application/pdf',
			bytes: buildPdfBytes(),
		};
		await waitFor(() => expect(device.services.sharing.sharedFiles).toEqual([expected]));
	});

	test('renames the attachment', async () => {
		await openLetter();

		await pressButton('More actions');
		await pressButton('Rename');
		await fillField('Title', 'Cardiology letter');
		await pressButton('Save');

		await waitForServerRecords(owner, 'attachment', [{ title: 'Cardiology letter' }]);
	});

	test('deletes the attachment after a confirmation', async () => {
		await openLetter();

		await pressButton('More actions');
		await pressButton('Delete');
		await pressButton('Delete for good');

		expect(await screen.findByText('No documents or photos yet')).toBeOnTheScreen();
	});

	test('has no menu for a member with documents=view', async () => {
		const user = await createMember(server, space, { documents: 'view' });
		device = await createTestDevice({ server, user, space });

		await openLetter();

		await screen.findByRole('button', { name: 'Share' });
		expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
	});

	test('shows a photo that was not downloaded once the device is back online', async () => {
		const photo = await uploadPhoto(owner, patient);
		await device.sync();
		device.services.network.setOnline(false);
		await launchApp(server, device, `/attachment?attachmentId=${photo.id}`);
		await screen.findByText('Not on this device yet');

		device.services.network.setOnline(true);

		expect(await screen.findByLabelText('Left heel')).toBeOnTheScreen();
	});
});

test('a file under Not sent can still be shared after documents are hidden', async () => {
	const user = await createMember(server, space, { documents: 'edit' });
	device = await createTestDevice({ server, user, space });
	await savePhoto(device, patient);
	await changeAccess(owner, space, user, { permissions: { notes: 'view' } });
	await device.sync();
	await launchApp(server, device, '/sync');

	await pressButton(/You no longer have access/);
	await pressButton('Share the file');

	await waitFor(() => expect(device.services.sharing.sharedFiles).toHaveLength(1));
});

test('the sign-out warning counts unsent files', async () => {
	await savePhoto(device, patient);
	device.services.network.setOnline(false);
	await launchApp(server, device, '/account');

	await pressButton('Sign out');

	expect(await screen.findByText('1 file has not been sent and will be lost.')).toBeOnTheScreen();
});
