import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { parsePatientCsv } from '@curvalis/domain/import/parsePatientCsv';
import sortBy from 'lodash/sortBy.js';
import Papa from 'papaparse';
import { createSpace, signInUser } from '../../../../test/support/apiUsers.js';
import { uploadAttachment } from '../../../../test/support/attachments.js';
import {
	buildCreate,
	buildDelete,
	pullAll,
	pushChanges,
	pushRecord,
} from '../../../../test/support/changes.js';
import {
	listResources,
	readZip,
	requestPatientExport,
	requestSpaceExport,
} from '../../../../test/support/exports.js';
import { buildEvaluation, buildPatient } from '../../../../test/support/factories.js';
import { createPractice } from '../../../../test/support/practice.js';
import { buildPdfBytes } from '../../../../test/support/sampleFiles.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { waitUntil } from '../../../../test/support/waitUntil.js';
import { MAX_SPACE_EXPORTS_PER_HOUR } from '../exportRoutes.js';
import { generatePatientBatches } from '../generatePatientBatches.js';
import { CSV_BATCH_SIZE } from '../generateSpaceFiles.js';

const UNUSUAL_PATIENTS = [
	{
		lastName: '=SUM(A1)',
		firstName: '@home',
		recordNumber: '-007',
		contacts: '+33 6 12\r\n=1+1\nLyon',
	},
	{ lastName: "'t Hart", firstName: "'=quoted", allergies: ['nuts, all kinds', '-', 'latex'] },
	{ lastName: 'Smith, "Jr"', recordNumber: '00142', hasNoKnownAllergies: true },
].map(buildPatient);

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

const exportFiles = async () => readZip((await requestSpaceExport(owner, space).expect(200)).body);
const readCsv = (bytes) =>
	Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
const buildRandomPdf = (byteCount) => Buffer.concat([buildPdfBytes(), randomBytes(byteCount)]);

function pushPatients(apiUser, targetSpace, patients) {
	return pushChanges(
		apiUser,
		patients.map((values) => buildCreate(targetSpace, 'patient', values)),
	);
}

describe.each([
	['patient_exported', () => requestPatientExport(owner, patient)],
	['space_exported', () => requestSpaceExport(owner, space)],
])('%s', (action, requestExport) => {
	test('is recorded in the audit log', async () => {
		await requestExport().expect(200);

		const { body } = await owner.get(`/spaces/${space.id}/audit-events`);

		expect(body.events[0]).toMatchObject({ action, actorId: owner.user.id });
	});

	test('breaks off the response when a file cannot be read', async () => {
		await uploadAttachment(owner, patient);
		await server.pool.query('DELETE FROM blob_chunks WHERE space_id = $1', [space.id]);

		await expect(requestExport()).rejects.toMatchObject({ code: 'ECONNRESET' });
	});
});

describe('a patient', () => {
	test('has the exact bytes of a file of several chunks', async () => {
		const bytes = buildRandomPdf(2_500_000);
		await uploadAttachment(owner, patient, { bytes });

		const { body } = await requestPatientExport(owner, patient);

		const [{ content }] = listResources(body, 'DocumentReference');
		expect(content[0].attachment.data).toBe(bytes.toString('base64'));
	});

	test('of another space is not found', async () => {
		const otherPractice = await createPractice(server);

		await requestPatientExport(owner, { ...otherPractice.patient, spaceId: space.id }).expect(404);
	});
});

describe('a space', () => {
	test('gives a patients CSV that imports into a new space unchanged', async () => {
		await pushPatients(owner, space, UNUSUAL_PATIENTS);
		const text = (await exportFiles()).get('patients.csv').toString();
		const newOwner = await signInUser(server);

		const { patients } = parsePatientCsv(text, { currentDate: '2027-01-08' });
		await pushPatients(newOwner, await createSpace(newOwner), patients);

		const { records } = await pullAll(newOwner);
		expect(sortBy(records.patient, 'lastName')).toMatchObject(
			sortBy([buildPatient(), ...UNUSUAL_PATIENTS], 'lastName'),
		);
	});

	test.each(['patients.csv', 'evaluations.csv'])('has no formula in %s', async (name) => {
		const [{ record }] = await pushPatients(owner, space, UNUSUAL_PATIENTS);
		await pushRecord(owner, space, 'evaluation', buildEvaluation({ patientId: record.id }));

		const cells = readCsv((await exportFiles()).get(name)).flatMap(Object.values);

		expect(cells.filter((cell) => /^[=+\-@]/m.test(cell))).toEqual([]);
	});

	test('lists each evaluation with its patient and result', async () => {
		await pushRecord(owner, space, 'evaluation', buildEvaluation({ patientId: patient.id }));

		const rows = readCsv((await exportFiles()).get('evaluations.csv'));

		expect(rows).toMatchObject([
			{ 'Last name': 'Moreau', Date: '2026-11-02T09:00:00.000Z', Total: '9', Band: 'Mild' },
		]);
	});

	test('has a row and a Bundle for each patient of several batches, except a deleted one', async () => {
		const patientCount = CSV_BATCH_SIZE + 1;
		await pushPatients(owner, space, Array(patientCount).fill(buildPatient()));
		await pushChanges(owner, [buildDelete('patient', patient)]);

		const files = await exportFiles();

		expect(readCsv(files.get('patients.csv'))).toHaveLength(patientCount);
		expect([...files.keys()].filter((name) => name.endsWith('.json'))).toHaveLength(patientCount);
	});

	test('stores each file at the URL that its Bundle gives, even with equal titles', async () => {
		const contents = [buildPdfBytes('First'), buildPdfBytes('Second')];
		for (const bytes of contents)
			await uploadAttachment(owner, patient, { title: 'Résumé', bytes });

		const files = await exportFiles();

		const directory = `patients/Moreau Hélène ${patient.id}`;
		const documents = listResources(
			JSON.parse(files.get(`${directory}/bundle.json`)),
			'DocumentReference',
		);
		const paths = documents.map(
			({ content }) => `${directory}/${decodeURI(content[0].attachment.url)}`,
		);
		expect(paths.map((path) => files.get(path))).toEqual(contents);
	});

	test('removes path syntax from names and titles', async () => {
		const record = await pushRecord(
			owner,
			space,
			'patient',
			buildPatient({ lastName: '../..', firstName: 'C:\\Ann' }),
		);
		await uploadAttachment(owner, record, { title: 'X-ray 1/2: "left"?' });

		const files = await exportFiles();

		expect([...files.keys()]).toContain(
			`patients/C Ann ${record.id}/attachments/001 X-ray 1 2 left.pdf`,
		);
	});

	test('is refused past the hourly limit', async () => {
		for (let count = 0; count < MAX_SPACE_EXPORTS_PER_HOUR; count += 1) await exportFiles();

		await requestSpaceExport(owner, space).expect(429);
	});
});

test('a client that has stopped reading holds no database connection', async () => {
	// Larger than the socket buffers, so that the export cannot end before it is read.
	await uploadAttachment(owner, patient, { bytes: buildRandomPdf(24_000_000) });
	const headers = { Authorization: `Bearer ${owner.token}` };

	const [response] = await once(
		http.get(`${server.url}/spaces/${space.id}/export`, { headers }),
		'response',
	);

	await waitUntil(() => server.pool.idleCount === server.pool.totalCount);
	expect((await readZip(await buffer(response))).size).toBe(4);
});

test('an export in progress stops once its space is deleted', async () => {
	const options = { space, userId: owner.user.id, batchSize: 1 };
	const batches = generatePatientBatches(server.dependencies, options);
	await batches.next();

	await owner.delete(`/spaces/${space.id}`).expect(204);

	await expect(batches.next()).rejects.toMatchObject({ code: 'forbidden' });
});
