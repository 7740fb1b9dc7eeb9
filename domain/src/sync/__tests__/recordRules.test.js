import { buildCreate, buildUpdate } from '../../../../test/support/changes.js';
import {
	buildEvaluation,
	buildPatient,
	buildPhq9Answers,
	buildTemplate,
	buildTreatment,
} from '../../../../test/support/factories.js';
import { createMemorySpace } from '../../../../test/support/memorySpace.js';

const INSTANT = '2026-11-03T09:00:00.000Z';

let space;
let patient;

beforeEach(() => {
	space = createMemorySpace();
	patient = space.createRecord('patient', buildPatient());
});

test('ignores authorId and version in a payload', () => {
	const record = space.createRecord('patient', buildPatient({ authorId: 'ben', version: 99 }), {
		userId: 'ana',
	});

	expect(record).toMatchObject({ authorId: 'ana', version: patient.version + 1 });
});

test('caps createdAt at the server time', () => {
	const change = {
		...buildCreate(space, 'patient', buildPatient()),
		createdAt: '2099-01-01T00:00:00Z',
	};

	expect(space.pushChange(change, { currentTime: INSTANT }).record.createdAt).toBe(INSTANT);
});

test.each([
	['2027-01-09', 'applied'],
	['2027-01-10', 'rejected'],
])('at noon UTC on 2027-01-08, birthDate %s is %s', (birthDate, expectedStatus) => {
	const change = buildCreate(space, 'patient', buildPatient({ birthDate }));

	expect(space.pushChange(change, { currentTime: '2027-01-08T12:00:00.000Z' }).status).toBe(
		expectedStatus,
	);
});

test('keeps who acknowledged an allergy warning when a colleague stops the treatment', () => {
	const allergyAcknowledgement = { allergies: ['penicillin'], acknowledgedAt: INSTANT };
	const treatment = space.createRecord(
		'treatment',
		buildTreatment({ patientId: patient.id, allergyAcknowledgement }),
		{ userId: 'ana' },
	);

	const { record } = space.pushChange(buildUpdate('treatment', treatment, { status: 'stopped' }), {
		userId: 'ben',
	});

	expect(record.acknowledgedBy).toBe('ana');
});

describe('an evaluation', () => {
	function pushEvaluation(overrides) {
		return space.pushChange(
			buildCreate(space, 'evaluation', buildEvaluation({ patientId: patient.id, ...overrides })),
		);
	}

	function updateEvaluation(evaluation, payload, options) {
		return space.pushChange(buildUpdate('evaluation', evaluation, payload), options);
	}

	test('is scored from its answers, whatever total was sent', () => {
		const { record } = pushEvaluation({ answers: buildPhq9Answers(22), total: 1 });

		expect(record).toMatchObject({ total: 22, bandPriority: 'high' });
	});

	test.each([
		['a required answer is missing', { answers: { q1: 1 } }],
		['its template is unknown', { templateId: 'unknown' }],
		['its template version is unknown', { templateVersion: 99 }],
	])('is rejected when %s', (_, overrides) => {
		expect(pushEvaluation(overrides).error.code).toBe('validation_failed');
	});

	test('records who reviewed it', () => {
		const { record } = updateEvaluation(
			pushEvaluation().record,
			{ reviewedAt: INSTANT },
			{ userId: 'ana' },
		);

		expect(record).toMatchObject({ reviewedAt: INSTANT, reviewedBy: 'ana' });
	});

	test('loses its review when it is corrected', () => {
		const reviewed = updateEvaluation(pushEvaluation().record, { reviewedAt: INSTANT }).record;

		const { record } = updateEvaluation(reviewed, { answers: buildPhq9Answers(25) });

		expect(record).toMatchObject({ total: 25, reviewedAt: null, reviewedBy: null });
	});

	test('rejects a review of the result before a correction', () => {
		const original = pushEvaluation().record;
		updateEvaluation(original, { answers: buildPhq9Answers(25) });

		expect(updateEvaluation(original, { reviewedAt: INSTANT }).error.code).toBe('record_changed');
	});

	test('takes the latest answers whole after two concurrent corrections', () => {
		const original = pushEvaluation({ answers: buildPhq9Answers(0) }).record;
		updateEvaluation(original, { answers: { ...original.answers, q1: 3 } });

		const result = updateEvaluation(original, { answers: { ...original.answers, q2: 1 } });

		expect(result).toMatchObject({ status: 'conflict', record: { total: 1 } });
	});
});

describe('a custom template', () => {
	test('gets consecutive version numbers when two members publish from the same version', () => {
		const { familyId } = space.createRecord('template', buildTemplate());

		const versions = ['ana', 'ben'].map((userId) =>
			space.createRecord('template', buildTemplate({ familyId }), { userId }),
		);

		expect(versions.map((template) => template.versionNumber)).toEqual([2, 3]);
	});

	test('cannot be edited once published', () => {
		const template = space.createRecord('template', buildTemplate());

		const result = space.pushChange(buildUpdate('template', template, { title: 'Other' }));

		expect(result.error.message).toBe('template.title: immutable');
	});

	test('can be archived', () => {
		const template = space.createRecord('template', buildTemplate());

		const { record } = space.pushChange(buildUpdate('template', template, { archivedAt: INSTANT }));

		expect(record.archivedAt).toBe(INSTANT);
	});
});
