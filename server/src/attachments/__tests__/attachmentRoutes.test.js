import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@curvalis/domain/schemas/attachment';
import {
	announceUpload,
	buildUpload,
	uploadAttachment,
} from '../../../../test/support/attachments.js';
import { buildDelete, pullAll, pushChanges } from '../../../../test/support/changes.js';
import { addMember } from '../../../../test/support/apiUsers.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { buildJpegBytes, buildPdfBytes } from '../../../../test/support/sampleFiles.js';
import { startTestServer } from '../../../../test/support/testServer.js';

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

const download = ({ id }, query) =>
	owner.get(`/attachments/${id}`).query(query).responseType('blob');

/** Returns the start of a PNG whose pixels come after a colour profile of `profileBytes`. */
function buildPngBytes(profileBytes) {
	const buildChunk = (type, length) => {
		const chunk = Buffer.alloc(length + 12);
		chunk.writeUInt32BE(length);
		chunk.write(type, 4);
		return chunk;
	};
	const signature = Buffer.from('89504e470d0a1a0a', 'hex');
	return Buffer.concat([
		signature,
		buildChunk('IHDR', 13),
		buildChunk('iCCP', profileBytes),
		buildChunk('IDAT', 10),
	]);
}

describe('POST /attachments', () => {
	test.each([
		[{ sizeBytes: MAX_ATTACHMENT_BYTES + 1 }, 413],
		[{ mime: 'image/svg+xml' }, 415],
		[{ sizeBytes: 0 }, 400],
		[{ title: ' ' }, 400],
		[{ patientId: '00000000-0000-4000-8000-000000000000' }, 404],
	])('answers %j with %d', async (overrides, expectedStatus) => {
		const response = await owner.post('/attachments', buildUpload(patient, overrides));

		expect(response.status).toBe(expectedStatus);
	});

	test('gives the same response when it is repeated', async () => {
		const upload = buildUpload(patient);
		const first = await owner.post('/attachments', upload);

		const second = await owner.post('/attachments', { ...upload, title: 'Other' });

		expect(second.body).toEqual(first.body);
	});

	test('reports an attachment that is already stored', async () => {
		const { id } = await uploadAttachment(owner, patient);

		const response = await owner.post('/attachments', buildUpload(patient, { id }));

		expect(response.body.attachment).toMatchObject({ id, uploadState: 'stored' });
	});

	test('refuses the id of another author’s attachment', async () => {
		const { id } = await uploadAttachment(owner, patient);
		const member = await createMember(server, space, { documents: 'edit' });

		const response = await member.post('/attachments', buildUpload(patient, { id }));

		expect(response.body.error.code).toBe('already_exists');
	});

	test('syncs nothing before the bytes arrive', async () => {
		await announceUpload(owner, buildUpload(patient));

		expect((await pullAll(owner)).records.attachment).toEqual([]);
	});
});

describe('PUT to the upload URL', () => {
	test('makes the attachment sync, dated when the device added it', async () => {
		const createdAt = '2026-11-02T09:00:00.000Z';

		const attachment = await uploadAttachment(owner, patient, { createdAt });

		expect((await pullAll(owner)).records.attachment).toEqual([{ ...attachment, createdAt }]);
	});

	test.each([
		['HTML', Buffer.from('<html><script>'), 415],
		['a JPEG', buildJpegBytes(), 415],
		['more bytes than declared', buildPdfBytes('Long', 1000), 413],
		['more than 25 MB', buildPdfBytes('Long', MAX_ATTACHMENT_BYTES + 1), 413],
		['fewer bytes than declared', buildPdfBytes('Cut'), 400],
		['no bytes', Buffer.alloc(0), 400],
	])('refuses %s for a declared PDF', async (_name, bytes, expectedStatus) => {
		const uploadPath = await announceUpload(owner, buildUpload(patient));

		const response = await owner.put(uploadPath, bytes).type('application/pdf');

		expect(response.status).toBe(expectedStatus);
	});

	test('accepts a PDF that is sent as JSON', async () => {
		const uploadPath = await announceUpload(owner, buildUpload(patient));

		const response = await owner.put(uploadPath, buildPdfBytes().toString()).type('json');

		expect(response.status).toBe(200);
	});

	test('accepts a PNG with a large colour profile', async () => {
		const bytes = buildPngBytes(60_000);

		const attachment = await uploadAttachment(owner, patient, { mime: 'image/png', bytes });

		expect(attachment.sizeBytes).toBe(bytes.length);
	});

	test('succeeds again for the same bytes', async () => {
		const attachment = await uploadAttachment(owner, patient);

		expect(await uploadAttachment(owner, patient, { id: attachment.id })).toEqual(attachment);
	});

	test('cannot replace stored bytes', async () => {
		const attachment = await uploadAttachment(owner, patient, { bytes: buildPdfBytes('First') });
		const uploadPath = await announceUpload(owner, buildUpload(patient, { id: attachment.id }));

		await owner.put(uploadPath, buildPdfBytes('Other')).expect(409);

		expect((await download(attachment)).body).toEqual(buildPdfBytes('First'));
	});

	test('is refused to a member who did not announce it', async () => {
		const uploadPath = await announceUpload(owner, buildUpload(patient));
		const member = await createMember(server, space, { documents: 'edit' });

		const response = await member.put(uploadPath, buildPdfBytes());

		expect(response.status).toBe(404);
	});
});

describe('GET /attachments/:id', () => {
	test('returns the same bytes for a file of many chunks', async () => {
		const bytes = Buffer.concat([buildPdfBytes(), randomBytes(1_500_000)]);
		const attachment = await uploadAttachment(owner, patient, { bytes });

		const response = await download(attachment);

		expect(response.body.equals(bytes)).toBe(true);
	});

	test('sends the type, and neither the title nor permission to cache', async () => {
		const response = await download(await uploadAttachment(owner, patient));

		expect(response.headers).toMatchObject({
			'content-type': 'application/pdf',
			'content-disposition': 'attachment',
			'cache-control': 'no-store',
		});
	});

	test('returns the file of spaceId when two of the user’s spaces have the id', async () => {
		const id = randomUUID();
		const other = await createPractice(server);
		await addMember(server, other.space, owner, { permissions: { documents: 'view' } });
		await uploadAttachment(other.owner, other.patient, { id, bytes: buildPdfBytes('Other') });
		await uploadAttachment(owner, patient, { id, bytes: buildPdfBytes('Own') });

		const response = await download({ id }, { spaceId: space.id });

		expect(response.body).toEqual(buildPdfBytes('Own'));
	});

	test('responds with 404 while the patient is deleted', async () => {
		const attachment = await uploadAttachment(owner, patient);

		await pushChanges(owner, [buildDelete('patient', patient)]);

		expect((await download(attachment)).status).toBe(404);
	});
});
