import { getEvaluationDate } from '../getEvaluationDate.js';

const now = new Date('2027-01-08T09:30:00');
const originalDate = new Date('2027-01-05T16:00:00').toISOString();

test('dates an evaluation of today with the current instant', () => {
	expect(getEvaluationDate({ day: '2027-01-08', now })).toBe(now.toISOString());
});

test('dates an evaluation of an earlier day at the current local time', () => {
	const expected = new Date('2026-07-31T09:30:00').toISOString();

	expect(getEvaluationDate({ day: '2026-07-31', now })).toBe(expected);
});

test('keeps the instant when a correction leaves the day unchanged', () => {
	expect(getEvaluationDate({ day: '2027-01-05', now, originalDate })).toBe(originalDate);
});

test('caps a correction moved to today at the current instant', () => {
	expect(getEvaluationDate({ day: '2027-01-08', now, originalDate })).toBe(now.toISOString());
});
