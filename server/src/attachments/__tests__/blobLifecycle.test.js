import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { addHours } from 'date-fns';
import { changeAccess } from '../../../../test/support/apiUsers.js';
import {
	announceUpload,
	buildUpload,
	uploadAttachment,
} from '../../../../test/support/attachments.js';
import { buildDelete, pushChanges, pushRecord } from '../../../../test/support/changes.js';
import { buildNote } from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { buildPdfBytes } from '../../../../test/support/sampleFiles.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { insertBlob } from '../blobQueries.js';
import { deleteUnusedBlobs } from '../deleteBlobs.js';

const SIZE_BYTES = 600_000;
const FIRST_PART_BYTES = 400_000;
const NO_ROWS = { blobCount: 0, chunkCount: 0 };

let server;
let owner;
let space;
let patient;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
});
afterAll(() => server.stop());

async function countRows(table) {
	const { rowCount } = await server.pool.query(`SELECT FROM ${table} WHERE space_id = $1`, [
		space.id,
	]);
	return rowCount;
}

async function countStoredRows() {
	return {
		blobCount: await countRows('attachment_blobs'),
		chunkCount: await countRows('blob_chunks'),
	};
}

/** Sends part of a file, and resolves once the server has stored its first chunk. */
async function startUpload(apiUser, { upload = buildUpload(patient), text = 'Scan' } = {}) {
	const bytes = buildPdfBytes(text, SIZE_BYTES);
	const uploadPath = await announceUpload(apiUser, { ...upload, sizeBytes: SIZE_BYTES });
	const chunkCount = await countRows('blob_chunks');
	const headers = { Authorization: `Bearer ${apiUser.token}` };
	const request = createRequest(server.url + uploadPath, { method: 'PUT', headers });
	request.write(bytes.subarray(0, FIRST_PART_BYTES));
	await waitUntil(async () => (await countRows('blob_chunks')) > chunkCount);

	return {
		disconnect: () => once(request.destroy(), 'error'),
		/** Sends the rest, and returns the response's status. */
		async finish() {
			const [response] = await once(request.end(bytes.subarray(FIRST_PART_BYTES)), 'response');
			return response.resume().statusCode;
		},
	};
}

function runJobAfter(hourCount) {
	const clock = { now: () => addHours(new Date(), hourCount) };
	return deleteUnusedBlobs({ ...server.dependencies, clock });
}

test('an upload that is disconnected leaves no bytes', async () => {
	const upload = await startUpload(owner);

	await upload.disconnect();

	await waitUntil(async () => (await countRows('attachment_blobs')) === 0);
	expect(await countStoredRows()).toEqual(NO_ROWS);
});

test('an upload is refused and leaves no bytes if the permission is revoked before it ends', async () => {
	const member = await createMember(server, space, { documents: 'edit' });
	const upload = await startUpload(member);

	await changeAccess(owner, space, member, { permissions: { documents: 'view' } });

	expect(await upload.finish()).toBe(403);
	expect(await countStoredRows()).toEqual(NO_ROWS);
});

test('of two overlapping uploads to one id, the first to end is kept whole', async () => {
	const upload = buildUpload(patient);
	const slower = await startUpload(owner, { upload, text: 'Slower' });
	const faster = await startUpload(owner, { upload, text: 'Faster' });

	const statuses = [await faster.finish(), await slower.finish()];

	const { body } = await owner.get(`/attachments/${upload.id}`).responseType('blob');
	expect(statuses).toEqual([200, 409]);
	expect(body.equals(buildPdfBytes('Faster', SIZE_BYTES))).toBe(true);
});

test('more stalled uploads than the pool has connections do not block a push', async () => {
	const uploads = [];
	while (uploads.length <= server.pool.options.max) uploads.push(await startUpload(owner));

	const note = await pushRecord(owner, space, 'note', buildNote({ patientId: patient.id }));

	expect(note.patientId).toBe(patient.id);
	await Promise.all(uploads.map(({ finish }) => finish()));
});

test('deleting an attachment deletes its bytes', async () => {
	const attachment = await uploadAttachment(owner, patient);

	await pushChanges(owner, [buildDelete('attachment', attachment)]);

	expect(await countStoredRows()).toEqual(NO_ROWS);
});

describe('deleteUnusedBlobs', () => {
	async function storeUnlinkedBlob() {
		const blob = await insertBlob(server.pool, { spaceId: space.id, now: new Date() });
		await server.dependencies.blobStore.writeBlob(blob, [buildPdfBytes()]);
	}

	test('deletes the bytes that a stopped process left, and keeps stored ones', async () => {
		await uploadAttachment(owner, patient);
		await storeUnlinkedBlob();

		await runJobAfter(3);

		expect(await countStoredRows()).toEqual({ blobCount: 1, chunkCount: 1 });
	});

	test('keeps the bytes of an upload that may still be running', async () => {
		await storeUnlinkedBlob();

		await runJobAfter(1);

		expect(await countStoredRows()).toEqual({ blobCount: 1, chunkCount: 1 });
	});

	test('deletes the metadata of an upload that never came', async () => {
		await announceUpload(owner, buildUpload(patient));

		await runJobAfter(3);

		expect(await countRows('attachment_uploads')).toBe(0);
	});
});
