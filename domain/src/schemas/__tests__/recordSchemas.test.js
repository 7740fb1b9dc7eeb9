import { buildNote, buildPatient, buildTreatment } from '../../../../test/support/factories.js';
import { MAX_FREE_TEXT_LENGTH, instantSchema } from '../fields.js';
import { noteSchema } from '../note.js';
import { createPatientSchema } from '../patient.js';
import { treatmentSchema } from '../treatment.js';

const patientId = '9ebeda84-6d7b-4dc0-a7ef-ec3f22151538';
const patientSchema = createPatientSchema('2027-01-08');

function listErrorCodes(schema, value) {
	return schema.safeParse(value).error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
	['2027-01-08', []],
	['2027-01-09', ['birth_date_in_future']],
	['1896-01-09', []],
	['1896-01-08', ['birth_date_too_old']],
	['1981-02-29', ['invalid_date']],
	['0000-01-01', ['invalid_date']],
	['', ['required']],
])('birthDate %j on 2027-01-08 gives the errors %j', (birthDate, expectedCodes) => {
	expect(listErrorCodes(patientSchema, buildPatient({ birthDate }))).toEqual(expectedCodes);
});

test('rejects a lastName of only spaces', () => {
	expect(listErrorCodes(patientSchema, buildPatient({ lastName: '  ' }))).toEqual(['required']);
});

test('converts a blank recordNumber to null', () => {
	expect(patientSchema.parse(buildPatient({ recordNumber: ' ' })).recordNumber).toBeNull();
});

test('keeps the whitespace of a note', () => {
	const text = '  - first\n  - second\n';

	expect(noteSchema.parse({ patientId, text }).text).toBe(text);
});

test('rejects a note longer than MAX_FREE_TEXT_LENGTH', () => {
	const note = buildNote({ patientId, text: 'a'.repeat(MAX_FREE_TEXT_LENGTH + 1) });

	expect(listErrorCodes(noteSchema, note)).toEqual(['too_long']);
});

test('rejects a treatment that ends before it starts', () => {
	const treatment = buildTreatment({ patientId, startDate: '2027-01-08', endDate: '2027-01-07' });

	expect(listErrorCodes(treatmentSchema, treatment)).toEqual(['end_before_start']);
});

test('converts an instant with an offset to UTC', () => {
	expect(instantSchema.parse('2027-03-29T09:00:00+02:00')).toBe('2027-03-29T07:00:00.000Z');
});
