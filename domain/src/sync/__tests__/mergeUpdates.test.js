import { randomUUID } from 'node:crypto';
import { buildDelete, buildUpdate } from '../../../../test/support/changes.js';
import {
	buildConsultation,
	buildNote,
	buildPatient,
	buildTreatment,
} from '../../../../test/support/factories.js';
import { createMemorySpace } from '../../../../test/support/memorySpace.js';
import { buildRecoveryChange } from '../buildChange.js';
import { buildUpdateChange } from '../buildChange.js';

let space;
let patient;

beforeEach(() => {
	space = createMemorySpace();
	patient = space.createRecord('patient', buildPatient());
});

function createNote() {
	return space.createRecord('note', buildNote({ patientId: patient.id }));
}

function updateRecord(entity, record, payload, options) {
	return space.pushChange(buildUpdate(entity, record, payload), options);
}

describe('concurrent updates', () => {
	test('keep both texts, each with its author and time', () => {
		const note = createNote();
		const first = {
			...buildUpdate('note', note, { text: 'First' }),
			createdAt: '2025-01-01T09:00:00.000Z',
		};
		const second = {
			...buildUpdate('note', note, { text: 'Second' }),
			createdAt: '2025-01-01T08:00:00.000Z',
		};
		space.pushChange(first, { userId: 'ana' });

		const result = space.pushChange(second, { userId: 'ben' });

		expect(result).toMatchObject({ status: 'conflict', record: { text: 'Second' } });
		expect(space.records.conflict).toMatchObject([
			{
				entity: 'note',
				entityId: note.id,
				patientId: patient.id,
				field: 'text',
				replacedValue: 'First',
				replacedAuthorId: 'ana',
				replacedWrittenAt: first.createdAt,
				authorId: 'ben',
				createdAt: second.createdAt,
				resolvedAt: null,
			},
		]);
	});

	test('attribute the replaced value to its writer, not to a later writer of another field', () => {
		updateRecord('patient', patient, { contacts: 'Son' }, { userId: 'ana' });
		updateRecord('patient', patient, { recordNumber: '17' }, { userId: 'ben' });

		updateRecord('patient', patient, { contacts: 'Daughter' });

		expect(space.records.conflict).toMatchObject([{ replacedAuthorId: 'ana' }]);
	});

	test('of different fields both apply', () => {
		const consultation = space.createRecord(
			'consultation',
			buildConsultation({ patientId: patient.id }),
		);
		updateRecord('consultation', consultation, { reason: 'Fall' });

		const result = updateRecord('consultation', consultation, { note: 'Bruised' });

		expect(result).toMatchObject({
			status: 'applied',
			record: { reason: 'Fall', note: 'Bruised' },
		});
	});

	test('to the same value do not conflict', () => {
		const note = createNote();
		updateRecord('note', note, { text: 'Same' });

		expect(updateRecord('note', note, { text: 'Same' }).status).toBe('applied');
	});

	test('conflict on an old base value even when baseVersion is current', () => {
		const note = createNote();
		const { version } = updateRecord('note', note, { text: 'First' }).record;

		expect(updateRecord('note', { ...note, version }, { text: 'Second' }).status).toBe('conflict');
	});

	test('without baseValues conflict when baseVersion is old', () => {
		updateRecord('patient', patient, { recordNumber: '17' });
		const change = {
			...buildUpdate('patient', patient, { contacts: 'Son' }),
			baseValues: undefined,
		};

		expect(space.pushChange(change).status).toBe('conflict');
	});

	test('are rejected when they merge into an invalid record', () => {
		const treatment = space.createRecord(
			'treatment',
			buildTreatment({ patientId: patient.id, startDate: '2026-11-02' }),
		);
		updateRecord('treatment', treatment, { endDate: '2026-11-10' });

		const result = updateRecord('treatment', treatment, { startDate: '2026-11-20' });

		expect(result.error).toEqual({
			code: 'validation_failed',
			message: 'treatment.endDate: end_before_start',
		});
	});

	test('never combine the drug of one prescription with the dose of another', () => {
		const openedRecord = space.createRecord(
			'treatment',
			buildTreatment({ patientId: patient.id, drugName: 'Sertraline', dose: '50 mg' }),
		);
		const editTreatment = (values) =>
			space.pushChange(
				buildUpdateChange({
					id: randomUUID(),
					createdAt: openedRecord.createdAt,
					entity: 'treatment',
					openedRecord,
					values,
				}),
			);
		editTreatment({ dose: '200 mg' });

		const { record } = editTreatment({ drugName: 'Paroxetine' });

		expect(record).toMatchObject({ drugName: 'Paroxetine', dose: '50 mg' });
		expect(space.records.conflict).toMatchObject([
			{ field: 'prescription', replacedValue: { drugName: 'Sertraline', dose: '200 mg' } },
		]);
	});
});

describe('allergies', () => {
	test('added on two devices are both kept', () => {
		updateRecord('patient', patient, { allergies: ['latex'] });

		const result = updateRecord('patient', patient, { allergies: ['penicillin'] });

		expect(result).toMatchObject({
			status: 'applied',
			record: { allergies: ['latex', 'penicillin'] },
		});
	});

	test('removed on one device stay removed when another adds one', () => {
		const { record: base } = updateRecord('patient', patient, { allergies: ['latex'] });
		updateRecord('patient', base, { allergies: [] });

		const { record } = updateRecord('patient', base, { allergies: ['latex', 'iodine'] });

		expect(record.allergies).toEqual(['iodine']);
	});

	test('recovered after a database restore join those added since', () => {
		const lostRecord = { ...patient, allergies: ['latex'] };
		const currentRecord = updateRecord('patient', patient, { allergies: ['iodine'] }).record;

		const { record } = space.pushChange(
			buildRecoveryChange({ id: randomUUID(), entity: 'patient', lostRecord, currentRecord }),
		);

		expect(record.allergies).toEqual(['iodine', 'latex']);
	});

	test('override a concurrent hasNoKnownAllergies', () => {
		updateRecord('patient', patient, { allergies: ['latex'] });

		const { record } = updateRecord('patient', patient, { hasNoKnownAllergies: true });

		expect(record).toMatchObject({ allergies: ['latex'], hasNoKnownAllergies: false });
	});
});

describe('a conflict record', () => {
	const resolvedAt = '2027-01-08T09:00:00.000Z';
	let note;
	let conflict;

	beforeEach(() => {
		const base = createNote();
		updateRecord('note', base, { text: 'First' });
		note = updateRecord('note', base, { text: 'Second' }).record;
		[conflict] = space.records.conflict;
	});

	test.each([
		['edit', 'applied'],
		['view', 'rejected'],
	])('resolved with notes=%s is %s', (notes, expectedStatus) => {
		const membership = { role: 'member', permissions: { notes } };

		expect(updateRecord('conflict', conflict, { resolvedAt }, { membership }).status).toBe(
			expectedStatus,
		);
	});

	test('ignores an update of its replacedValue', () => {
		const { record } = updateRecord('conflict', conflict, { resolvedAt, replacedValue: 'Other' });

		expect(record.replacedValue).toBe('First');
	});

	test('that the device had not received stops the delete of its note', () => {
		const result = space.pushChange({ ...buildDelete('note', note), seenConflictIds: [] });

		expect(result).toMatchObject({ error: { code: 'record_changed' } });
	});

	test('is deleted with its note', () => {
		space.pushChange({ ...buildDelete('note', note), seenConflictIds: [conflict.id] });

		expect(space.records.conflict).toMatchObject([{ deletedAt: expect.any(String) }]);
	});
});
