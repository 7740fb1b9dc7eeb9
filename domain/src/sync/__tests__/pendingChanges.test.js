import { randomUUID } from 'node:crypto';
import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { buildDelete, buildUpdate } from '../../../../test/support/changes.js';
import { buildEvaluation, buildPatient } from '../../../../test/support/factories.js';
import { createMemorySpace } from '../../../../test/support/memorySpace.js';
import { buildCreateChange, buildUpdateChange } from '../buildChange.js';
import { overlayChange } from '../overlayChange.js';

const createdAt = '2025-01-01T09:00:00.000Z';
const context = { userId: 'owner', getTemplate: loadCatalogue().getTemplate };

let space;
let patient;

beforeEach(() => {
	space = createMemorySpace();
	patient = space.createRecord('patient', buildPatient());
});

function buildEdit(entity, openedRecord, values) {
	return buildUpdateChange({ id: randomUUID(), createdAt, entity, openedRecord, values });
}

function buildEvaluationCreate(overrides) {
	const values = buildEvaluation({ patientId: patient.id, ...overrides });
	return buildCreateChange({
		id: randomUUID(),
		spaceId: space.id,
		entity: 'evaluation',
		entityId: randomUUID(),
		values,
		createdAt,
	});
}

test('an update carries only the changed fields and their base values', () => {
	const change = buildEdit('patient', patient, buildPatient({ contacts: 'Son' }));

	expect([change.payload, change.baseValues]).toEqual([{ contacts: 'Son' }, { contacts: '' }]);
});

test('an edit that changes nothing builds no change', () => {
	expect(buildEdit('patient', patient, { lastName: ` ${patient.lastName} ` })).toBeNull();
});

test('an invalid edit throws and names the field', () => {
	expect(() => buildEdit('patient', patient, { lastName: '' })).toThrow(
		'patient.lastName: required',
	);
});

test('a record over MAX_RECORD_JSON_LENGTH throws', () => {
	const entries = Array.from({ length: 20 }, (_, index) => [`q${index}`, 'a'.repeat(10_000)]);

	expect(() => buildEvaluationCreate({ answers: Object.fromEntries(entries) })).toThrow(
		'MAX_RECORD_JSON_LENGTH',
	);
});

test('the overlay of a create equals the server copy, except for its version', () => {
	const change = buildEvaluationCreate();

	expect(overlayChange(undefined, change, context)).toEqual({
		...space.pushChange(change).record,
		version: 0,
	});
});

test('a review of an evaluation that is still pending applies', () => {
	const create = buildEvaluationCreate();
	const review = buildEdit('evaluation', overlayChange(undefined, create, context), {
		reviewedAt: createdAt,
	});

	const [, result] = space.pushChanges([create, review]);

	expect(result).toMatchObject({ status: 'applied', record: { reviewedAt: createdAt } });
});

test('the overlay of a pending allergy keeps one that a colleague added', () => {
	const change = buildEdit('patient', patient, { allergies: ['latex'] });

	const record = overlayChange({ ...patient, allergies: ['iodine'] }, change, context);

	expect(record.allergies).toEqual(['iodine', 'latex']);
});

test('the overlay of an update leaves a deleted record as it is', () => {
	const deletedPatient = overlayChange(patient, buildDelete('patient', patient), context);

	expect(
		overlayChange(deletedPatient, buildUpdate('patient', patient, { contacts: 'Son' }), context),
	).toBe(deletedPatient);
});
