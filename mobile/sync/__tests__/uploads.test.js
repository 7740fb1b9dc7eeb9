import { createLogger } from '@curvalis/server/createLogger';

import { savePhoto } from '../../../test/support/attachments.js';
import { buildDelete, pullAll, pushChanges, pushRecord } from '../../../test/support/changes.js';
import { buildNote, buildPatient } from '../../../test/support/factories.js';
import { createMemoryBlobStore } from '../../../test/support/memoryBlobStore.js';
import { buildJpegBytes } from '../../../test/support/sampleFiles.js';
import { createSyncedPractice, saveNote } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';
import { MAX_RETRY_COUNT, hasFailed } from '../attachments/uploadItems.js';

const blobStore = createMemoryBlobStore();
let server;
let owner;
let space;
let patient;
let device;

beforeAll(async () => {
	server = await startTestServer({ blobStore, logger: createLogger({ level: 'silent' }) });
});
beforeEach(async () => {
	blobStore.setFailing(false);
	({ owner, space, patient, device } = await createSyncedPractice(server));
});
afterEach(() => device.client.stop());
afterAll(() => server.stop());

const getAttachments = () => device.getAccount().attachments;
const attemptUpload = ({ id }) => getAttachments().attemptUpload(id);
const listUploads = () => device.getState('uploads').items;
const listTitles = () => device.listRecords('attachment').map(({ title }) => title);

async function listServerAttachments() {
	const { records } = await pullAll(owner);
	return records.attachment.filter(({ deletedAt }) => !deletedAt);
}

async function failUpload(photo, attemptCount = MAX_RETRY_COUNT + 1) {
	blobStore.setFailing(true);
	for (let index = 0; index < attemptCount; index += 1) await attemptUpload(photo);
}

/** Lets the server store `photo`, but keeps its answer from the device. */
async function uploadWithLostResponse(photo) {
	const { services } = device;
	const { transferAdapter } = services;
	services.transferAdapter = (config) => {
		const response = transferAdapter(config);
		services.network.setOnline(false);
		return response;
	};
	await attemptUpload(photo);
	services.transferAdapter = transferAdapter;
	services.network.setOnline(true);
}

describe('an unsent photo', () => {
	test('is listed and readable after a restart', async () => {
		await savePhoto(device, patient);

		device = await device.relaunch();

		const [photo] = device.getTable('attachment').listPatientRecords(patient.id);
		expect(await getAttachments().readBytes(photo)).toEqual(buildJpegBytes());
	});

	test('stays listed once between its upload and the next pull', async () => {
		await attemptUpload(await savePhoto(device, patient));

		expect(listTitles()).toEqual(['Left heel']);
	});

	test('leaves the queue when the pull brings its record', async () => {
		await attemptUpload(await savePhoto(device, patient));

		await device.sync();

		expect(listUploads()).toEqual([]);
		expect(listTitles()).toEqual(['Left heel']);
	});

	test('is uploaded under its new title after a rename', async () => {
		const photo = await savePhoto(device, patient);
		await device.getActions().updateRecord('attachment', photo, { title: 'Right heel' });

		await attemptUpload(photo);

		expect(await listServerAttachments()).toMatchObject([{ title: 'Right heel' }]);
	});

	test('leaves no queue item and no file after a delete', async () => {
		const photo = await savePhoto(device, patient);

		await device.getActions().deleteRecord('attachment', photo);

		expect(listUploads()).toEqual([]);
		expect(device.services.fileStore.files.size).toBe(0);
	});

	test('is not listed when the device is too full to store it', async () => {
		device.services.fileStore.setFull(true);

		await expect(savePhoto(device, patient)).rejects.toMatchObject({ code: 'storage_failed' });

		expect(listTitles()).toEqual([]);
	});

	test('of a patient created offline is uploaded by itself on reconnect', async () => {
		device.services.network.setOnline(false);
		await device.client.start();
		const newPatient = await device.getActions().createRecord('patient', buildPatient());
		await savePhoto(device, newPatient);

		device.services.network.setOnline(true);

		await waitUntil(() => listUploads().length === 0);
		expect(await listServerAttachments()).toMatchObject([{ patientId: newPatient.id }]);
	});

	test('in a newer queue format is neither shown nor deleted', async () => {
		await savePhoto(device, patient);
		const { storage } = device.getAccount();
		const name = (await storage.listNames()).find((entryName) => entryName.startsWith('uploads/'));
		await storage.writeValue(name, { ...listUploads()[0], formatVersion: 2 });

		device = await device.relaunch();
		await device.sync();

		expect(listTitles()).toEqual([]);
		expect(device.services.fileStore.files.size).toBe(2);
	});
});

describe('when every upload fails', () => {
	test('notes are pushed and pulled, and only the photo has failed', async () => {
		await failUpload(await savePhoto(device, patient));
		await saveNote(device, patient, 'Pushed');
		await pushRecord(owner, space, 'note', buildNote({ patientId: patient.id, text: 'Pulled' }));

		await device.sync();

		expect(device.listNoteTexts()).toEqual(['First', 'Pulled', 'Pushed']);
		expect(device.listPendingItems()).toEqual([]);
		expect(listUploads().map(hasFailed)).toEqual([true]);
	});

	test('the photo has not failed before its third retry', async () => {
		await failUpload(await savePhoto(device, patient), MAX_RETRY_COUNT);

		expect(listUploads().map(hasFailed)).toEqual([false]);
	});

	test('the photo is still failed after a restart', async () => {
		await failUpload(await savePhoto(device, patient));

		device = await device.relaunch();

		expect(listUploads().map(hasFailed)).toEqual([true]);
	});
});

test('an attempt without a connection uses up no retry', async () => {
	const photo = await savePhoto(device, patient);
	device.services.network.setOnline(false);

	await attemptUpload(photo);

	expect(listUploads()).toMatchObject([{ failureCount: 0 }]);
});

describe('when the answer to an upload is lost', () => {
	test('the next attempt sends no bytes', async () => {
		const photo = await savePhoto(device, patient);
		await uploadWithLostResponse(photo);
		blobStore.setFailing(true);

		await attemptUpload(photo);

		expect(listUploads()).toMatchObject([{ isStored: true }]);
	});

	test('a rename still reaches the server', async () => {
		const photo = await savePhoto(device, patient);
		await uploadWithLostResponse(photo);
		await device.getActions().updateRecord('attachment', photo, { title: 'Right heel' });

		await device.sync();
		await device.sync();

		expect(await listServerAttachments()).toMatchObject([{ title: 'Right heel' }]);
	});

	test('a delete still reaches the server', async () => {
		const photo = await savePhoto(device, patient);
		await uploadWithLostResponse(photo);
		await device.getActions().deleteRecord('attachment', photo);

		await device.sync();
		await device.sync();

		expect(await listServerAttachments()).toEqual([]);
	});
});

test('a photo that a colleague deletes before the next pull leaves the device', async () => {
	const photo = await savePhoto(device, patient);
	await attemptUpload(photo);
	const [storedPhoto] = await listServerAttachments();
	await pushChanges(owner, [buildDelete('attachment', storedPhoto)]);

	await device.sync();
	await attemptUpload(photo);

	expect(listTitles()).toEqual([]);
});
