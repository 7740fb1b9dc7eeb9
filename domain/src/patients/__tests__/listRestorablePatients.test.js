import { listRestorablePatients } from '../listRestorablePatients.js';

const patient = { id: 'a', deletedAt: '2027-01-01T12:00:00.000Z' };

test.each([
	['2027-01-01T11:59:00.000Z', 30],
	['2027-01-02T11:59:00.000Z', 30],
	['2027-01-02T12:00:00.000Z', 29],
	['2027-01-31T11:59:00.000Z', 1],
])('at %s a patient deleted on 1 January at noon has %i days left', (currentTime, expected) => {
	const items = listRestorablePatients([patient], currentTime);

	expect(items).toEqual([{ patient, remainingDayCount: expected }]);
});

test('omits a patient after 30 days', () => {
	expect(listRestorablePatients([patient], '2027-01-31T12:00:00.000Z')).toEqual([]);
});

test('lists the latest deletion first', () => {
	const laterPatient = { id: 'b', deletedAt: '2027-01-05T12:00:00.000Z' };

	const items = listRestorablePatients([patient, laterPatient], '2027-01-06T12:00:00.000Z');

	expect(items.map((item) => item.patient.id)).toEqual(['b', 'a']);
});
