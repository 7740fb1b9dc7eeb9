import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import pg from 'pg';
import { setSubscription } from '../../../../test/support/apiUsers.js';
import {
	buildCreate,
	buildNoteCreate,
	buildUpdate,
	pullAll,
	pushChanges,
	pushRecord,
} from '../../../../test/support/changes.js';
import {
	buildAppointment,
	buildConsultation,
	buildEvaluation,
	buildNote,
	buildPatient,
	buildTemplate,
	buildTreatment,
} from '../../../../test/support/factories.js';
import { createMember, createPractice } from '../../../../test/support/practice.js';
import { uploadAttachment } from '../../../../test/support/attachments.js';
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

describe('storage', () => {
	test.each([
		['patient', buildPatient({ allergies: ['a "b", {c}', 'NULL'] })],
		['note', buildNote({ text: "O'Brien \\ $1 😀\n" })],
		['consultation', buildConsultation({ attachmentIds: [randomUUID()] })],
		[
			'treatment',
			buildTreatment({
				endDate: '2026-12-01',
				allergyAcknowledgement: { allergies: ['latex'], acknowledgedAt: '2026-11-02T09:00:00Z' },
			}),
		],
		['evaluation', buildEvaluation({ templateId: 'bmi', answers: { weight: 70.5, height: 171 } })],
		['appointment', buildAppointment({ practitionerId: randomUUID() })],
		['template', buildTemplate()],
	])('a pulled %s equals the copy in the push result', async (entity, payload) => {
		await setSubscription(server, owner, { status: 'active' });

		const record = await pushRecord(owner, space, entity, { ...payload, patientId: patient.id });

		expect((await pullAll(owner)).records[entity].at(-1)).toEqual(record);
	});

	test('NUL characters and lone surrogates are stored as U+FFFD', async () => {
		await pushChanges(owner, [buildNoteCreate(patient, { text: 'a\0b\uD83Dc😀' })]);

		expect((await pullAll(owner)).records.note).toMatchObject([{ text: 'a\uFFFDb\uFFFDc😀' }]);
	});

	test('a batch of 1,000 changes takes as many SQL statements as one of 2', async () => {
		async function countStatements(patientCount) {
			const changes = Array.from({ length: patientCount }, () =>
				buildCreate(space, 'patient', buildPatient()),
			).flatMap((change) => [change, buildNoteCreate(patient, { patientId: change.entityId })]);
			const querySpy = jest.spyOn(pg.Client.prototype, 'query');
			await pushChanges(owner, changes);
			const statementCount = querySpy.mock.calls.length;
			querySpy.mockRestore();
			return statementCount;
		}
		const smallBatchCount = await countStatements(1);

		expect(smallBatchCount).toBeGreaterThan(0);
		expect(await countStatements(500)).toBe(smallBatchCount);
	});
});

describe('invalid input', () => {
	test.each([
		[
			'an incomplete evaluation',
			() =>
				buildCreate(space, 'evaluation', buildEvaluation({ patientId: patient.id, answers: {} })),
		],
		[
			'a NUL character in an answer key',
			() =>
				buildCreate(
					space,
					'evaluation',
					buildEvaluation({ patientId: patient.id, answers: { '\0': {} } }),
				),
		],
		['an unknown entity', () => buildCreate(space, 'invoice', {})],
		['a malformed patientId', () => buildNoteCreate(patient, { patientId: 'not-a-uuid' })],
		['an unknown space', () => buildCreate({ id: randomUUID() }, 'patient', buildPatient())],
	])('%s does not block the changes around it', async (_, buildInvalidChange) => {
		const results = await pushChanges(owner, [
			buildNoteCreate(patient),
			buildInvalidChange(),
			buildNoteCreate(patient),
		]);

		expect(results.map((result) => result.status)).toEqual(['applied', 'rejected', 'applied']);
	});

	test('a batch of 1,001 changes gets 400', async () => {
		const changes = Array.from({ length: 1001 }, () => buildNoteCreate(patient));

		const response = await owner.post('/sync/push', { changes });

		expect(response).toMatchObject({ status: 400, body: { error: { code: 'validation_failed' } } });
	});
});

describe('a replayed push', () => {
	test('returns the same results and writes nothing', async () => {
		const changes = [buildNoteCreate(patient), buildNoteCreate(patient, { text: '' })];
		const firstResults = await pushChanges(owner, changes);
		const { cursor } = await pullAll(owner);

		expect(await pushChanges(owner, changes)).toEqual(firstResults);
		expect((await pullAll(owner)).cursor).toBe(cursor);
	});

	test('creates one conflict record when both requests run at once', async () => {
		await pushChanges(owner, [buildUpdate('patient', patient, { contacts: 'Son' })]);
		const change = buildUpdate('patient', patient, { contacts: 'Daughter' });

		await Promise.all([pushChanges(owner, [change]), pushChanges(owner, [change])]);

		expect((await pullAll(owner)).records.conflict).toMatchObject([{ replacedValue: 'Son' }]);
	});

	test('omits the record once its section is hidden', async () => {
		const member = await createMember(server, space, { notes: 'edit' });
		const change = buildNoteCreate(patient);
		await pushChanges(member, [change]);
		await server.pool.query("UPDATE memberships SET permissions = '{}' WHERE user_id = $1", [
			member.user.id,
		]);

		expect(await pushChanges(member, [change])).toEqual([
			{ changeId: change.id, status: 'applied' },
		]);
	});
});

describe('permissions', () => {
	test.each([
		['member', 'edit', undefined],
		['member', 'view', 'forbidden'],
		['member', 'none', 'forbidden'],
		['readonly', 'edit', 'forbidden'],
	])('a note from role %s with notes=%s has the error %s', async (role, notes, expectedCode) => {
		const member = await createMember(server, space, { notes }, role);

		const [result] = await pushChanges(member, [buildNoteCreate(patient)]);

		expect(result.error?.code).toBe(expectedCode);
	});

	test('a non-member gets forbidden and no server copy', async () => {
		const other = await createPractice(server);

		const [result] = await pushChanges(other.owner, [
			buildUpdate('patient', patient, { contacts: 'Son' }),
		]);

		expect([result.error.code, result.record]).toEqual(['forbidden', undefined]);
	});
});

describe('an id from another space', () => {
	let other;

	beforeEach(async () => {
		other = await createPractice(server);
	});

	test('is not found as the target of an update', async () => {
		const change = {
			...buildUpdate('patient', other.patient, { contacts: 'Son' }),
			spaceId: space.id,
		};

		const [result] = await pushChanges(owner, [change]);

		expect([result.error.code, result.record]).toEqual(['not_found', undefined]);
	});

	test('is not found as the patient of a note', async () => {
		const [result] = await pushChanges(owner, [
			buildNoteCreate(patient, { patientId: other.patient.id }),
		]);

		expect(result.error.code).toBe('not_found');
	});

	test('reused in a create leaves the original record unchanged', async () => {
		const change = {
			...buildCreate(space, 'patient', buildPatient({ lastName: 'Other' })),
			entityId: other.patient.id,
		};

		await pushChanges(owner, [change]);

		expect((await pullAll(other.owner)).records.patient).toEqual([other.patient]);
	});
});

describe('a custom template', () => {
	async function publishTemplate(overrides) {
		await setSubscription(server, owner, { status: 'active' });
		return pushRecord(owner, space, 'template', buildTemplate(overrides));
	}

	test('is rejected without a subscription', async () => {
		const [result] = await pushChanges(owner, [buildCreate(space, 'template', buildTemplate())]);

		expect(result.error.code).toBe('subscription_required');
	});

	test('is numbered after the stored versions of its family', async () => {
		const { familyId } = await publishTemplate();

		expect((await publishTemplate({ familyId })).versionNumber).toBe(2);
	});

	test('still scores an evaluation after the subscription expires', async () => {
		const template = await publishTemplate();
		await setSubscription(server, owner, { status: 'expired' });
		const payload = buildEvaluation({
			patientId: patient.id,
			templateId: template.id,
			answers: { pain: 14 },
		});

		const evaluation = await pushRecord(owner, space, 'evaluation', payload);

		expect(evaluation).toMatchObject({ total: 14, bandLabel: 'Severe', bandPriority: 'high' });
	});
});

describe('an attachment', () => {
	function buildAttachmentCreate() {
		return buildCreate(space, 'attachment', {
			patientId: patient.id,
			kind: 'report',
			title: 'Report',
			mime: 'application/pdf',
			sizeBytes: 900,
			sourceSections: ['notes'],
		});
	}

	function storeReport() {
		return uploadAttachment(owner, patient, buildAttachmentCreate().payload);
	}

	test('cannot be created by a push', async () => {
		const [result] = await pushChanges(owner, [buildAttachmentCreate()]);

		expect(result.error.code).toBe('forbidden');
	});

	test.each([
		[{ title: 'Letter' }, 'applied'],
		[{ sourceSections: [] }, 'rejected'],
		[{ kind: 'document' }, 'rejected'],
	])('updated with %j is %s', async (payload, expectedStatus) => {
		const [result] = await pushChanges(owner, [
			buildUpdate('attachment', await storeReport(), payload),
		]);

		expect(result.status).toBe(expectedStatus);
	});
});
