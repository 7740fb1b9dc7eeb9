import { addDays } from 'date-fns';
import {
	buildCreate,
	buildDelete,
	buildRestore,
	buildUpdate,
} from '../../../../test/support/changes.js';
import { buildNote, buildPatient } from '../../../../test/support/factories.js';
import { createMemorySpace } from '../../../../test/support/memorySpace.js';
import { SECTIONS } from '../../permissions/permissions.js';

let space;
let patient;
let note;

beforeEach(() => {
	space = createMemorySpace();
	patient = space.createRecord('patient', buildPatient());
	note = space.createRecord('note', buildNote({ patientId: patient.id }));
});

function deletePatient() {
	return space.pushChange(buildDelete('patient', patient)).record;
}

test('rejects the delete of a note that was edited meanwhile', () => {
	space.pushChange(buildUpdate('note', note, { text: 'Edited' }));

	const result = space.pushChange(buildDelete('note', note));

	expect(result).toMatchObject({ error: { code: 'record_changed' }, record: { text: 'Edited' } });
});

test('applies a delete queued before the create was confirmed', () => {
	expect(space.pushChange(buildDelete('note', { ...note, version: 0 })).status).toBe('applied');
});

test('accepts a second delete of the same note', () => {
	space.pushChange(buildDelete('note', note));

	expect(space.pushChange(buildDelete('note', note)).status).toBe('applied');
});

test('rejects an update of a deleted note', () => {
	space.pushChange(buildDelete('note', note));

	expect(space.pushChange(buildUpdate('note', note, { text: 'Late' })).error.code).toBe(
		'record_deleted',
	);
});

test('rejects a new note for a deleted patient', () => {
	deletePatient();

	const result = space.pushChange(buildCreate(space, 'note', buildNote({ patientId: patient.id })));

	expect(result.error.code).toBe('patient_deleted');
});

test('returns no server copy for the note of a deleted patient', () => {
	deletePatient();

	const result = space.pushChange(buildUpdate('note', note, { text: 'Late' }));

	expect(result).toMatchObject({ error: { code: 'patient_deleted' }, record: undefined });
});

test.each([
	[29, undefined],
	[31, 'restore_expired'],
])('a restore after %i days has the error %s', (dayCount, expectedCode) => {
	const deletedPatient = deletePatient();
	const currentTime = addDays(deletedPatient.deletedAt, dayCount).toISOString();

	expect(space.pushChange(buildRestore(deletedPatient), { currentTime }).error?.code).toBe(
		expectedCode,
	);
});

test('rejects a restore by a member who edits every section', () => {
	const permissions = Object.fromEntries(SECTIONS.map((section) => [section, 'edit']));

	const result = space.pushChange(buildRestore(deletePatient()), {
		membership: { role: 'member', permissions },
	});

	expect(result.error.code).toBe('forbidden');
});

test('ignores deletedAt in the payload of an update', () => {
	const { record } = space.pushChange(
		buildUpdate('patient', patient, { deletedAt: patient.createdAt }),
	);

	expect(record.deletedAt).toBeNull();
});
