import { changeAccess } from '../../../test/support/apiUsers.js';
import { savePhoto, uploadAttachment, uploadPhoto } from '../../../test/support/attachments.js';
import { buildDelete, pushChanges } from '../../../test/support/changes.js';
import { createMember, createPractice } from '../../../test/support/practice.js';
import { buildJpegBytes } from '../../../test/support/sampleFiles.js';
import { createTestDevice } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';

const PERMISSIONS = { documents: 'edit', notes: 'view' };

let server;
let owner;
let member;
let space;
let patient;
let photo;
let device;

const getAttachments = () => device.getAccount().attachments;
const listFilePaths = ({ id }) =>
	[...device.services.fileStore.files.keys()].filter((path) => path.includes(id));
const setPermissions = (permissions) => changeAccess(owner, space, member, { permissions });

const hideDocuments = () => setPermissions({ notes: 'view' });
const removeMember = () => owner.delete(`/spaces/${space.id}/members/${member.user.id}`);
const deletePatient = () => pushChanges(owner, [buildDelete('patient', patient)]);
const revokeSession = () =>
	server.pool.query('UPDATE sessions SET revoked_at = now() WHERE user_id = $1', [member.user.id]);

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	member = await createMember(server, space, PERMISSIONS);
	photo = await uploadPhoto(owner, patient);
	device = await createTestDevice({ server, user: member, space });
	await getAttachments().prefetchFiles([photo]);
});
afterAll(() => server.stop());

describe('a colleague’s downloaded photo', () => {
	test('opens offline after a restart and a sync', async () => {
		device = await device.relaunch();
		await device.sync();
		device.services.network.setOnline(false);

		expect(await getAttachments().readBytes(photo)).toEqual(buildJpegBytes());
	});

	test('leaves no plaintext on the device', () => {
		const { fileStore, temporaryFiles } = device.services;

		const content = Buffer.concat([...fileStore.files.values(), ...temporaryFiles.files.values()]);

		expect(content.includes(buildJpegBytes())).toBe(false);
	});

	test('has its own small file for the thumbnail', async () => {
		const thumbnail = Buffer.from(await getAttachments().readThumbnailBase64(photo), 'base64');

		expect(thumbnail.toString()).toContain('within 480 px');
	});

	test('is downloaded again when its file is damaged', async () => {
		for (const path of listFilePaths(photo)) device.services.fileStore.files.get(path).fill(0);

		expect(await getAttachments().readBytes(photo)).toEqual(buildJpegBytes());
	});

	test.each([
		['it is deleted', () => pushChanges(owner, [buildDelete('attachment', photo)])],
		['documents are hidden', hideDocuments],
		['the member is removed', removeMember],
		['the patient is deleted', deletePatient],
		['the session is revoked', revokeSession],
		['the user signs out', () => device.client.signOut()],
	])('is erased when %s', async (_name, removeAccess) => {
		await removeAccess();

		await device.client.syncNow();

		expect(listFilePaths(photo)).toEqual([]);
	});

	test('can be uploaded again after the server has lost it', async () => {
		await server.pool.query('DELETE FROM attachments WHERE id = $1', [photo.id]);
		await server.pool.query('UPDATE memberships SET sync_epoch = gen_random_uuid()');
		await device.sync();

		await device.getAccount().rejectedActions.retryItem(device.listRejectedItems()[0].id);
		await getAttachments().attemptUpload(photo.id);

		expect((await owner.get(`/attachments/${photo.id}`)).body).toEqual(buildJpegBytes());
	});
});

test('a report is erased when one of its source sections is hidden', async () => {
	const report = await uploadAttachment(owner, patient, {
		kind: 'report',
		sourceSections: ['notes'],
	});
	await device.sync();
	await getAttachments().readBytes(report);

	await setPermissions({ documents: 'edit' });
	await device.sync();

	expect(listFilePaths(report)).toEqual([]);
	expect(listFilePaths(photo)).toHaveLength(2);
});

test('a refused download reports the server’s error code', async () => {
	const letter = await uploadAttachment(owner, patient);
	await hideDocuments();

	await expect(getAttachments().readBytes(letter)).rejects.toMatchObject({ code: 'forbidden' });
});

test('temporary files are deleted at start-up', async () => {
	await device.services.temporaryFiles.writeFile('photo.jpg', buildJpegBytes());

	await device.relaunch();

	expect(device.services.temporaryFiles.files.size).toBe(0);
});

describe('the user’s own unsent photo', () => {
	let ownPhoto;
	beforeEach(async () => {
		ownPhoto = await savePhoto(device, patient);
	});

	test.each([
		['documents are hidden', hideDocuments],
		['the member is removed', removeMember],
	])('moves to Not sent with its file when %s', async (_name, removeAccess) => {
		await removeAccess();

		await device.sync();

		expect(device.listRejectedItems()).toMatchObject([{ id: ownPhoto.id, reason: 'forbidden' }]);
		expect(await getAttachments().readBytes(ownPhoto)).toEqual(buildJpegBytes());
	});

	test('moves to Not sent when the patient was deleted', async () => {
		await deletePatient();

		await getAttachments().attemptUpload(ownPhoto.id);

		expect(device.listRejectedItems()).toMatchObject([{ reason: 'patient_deleted' }]);
	});

	test('keeps its files when the session is revoked', async () => {
		await revokeSession();

		await device.client.syncNow();

		expect(listFilePaths(ownPhoto)).toHaveLength(2);
	});

	test('is uploaded from Not sent once access is back', async () => {
		await hideDocuments();
		await device.sync();
		await setPermissions(PERMISSIONS);

		await device.getAccount().rejectedActions.retryItem(ownPhoto.id);
		await getAttachments().attemptUpload(ownPhoto.id);

		expect((await owner.get(`/attachments/${ownPhoto.id}`)).body).toEqual(buildJpegBytes());
	});

	test('is erased when it is discarded from Not sent', async () => {
		await hideDocuments();
		await device.sync();

		await device.getAccount().rejectedActions.discardItem(ownPhoto.id);

		expect(listFilePaths(ownPhoto)).toEqual([]);
	});
});
