import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone.js';
import { getDateInterval, getInstant, listWeekDates } from '../localTime.js';

afterEach(restoreTimeZone);

test.each([
	['Europe/Paris', '2027-03-22', '09:00', '2027-03-22T08:00:00.000Z'],
	['Europe/Paris', '2027-03-29', '09:00', '2027-03-29T07:00:00.000Z'],
	['Europe/Paris', '2027-03-28', '01:59', '2027-03-28T00:59:00.000Z'],
	['Europe/Paris', '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
	['America/Los_Angeles', '2027-03-15', '18:00', '2027-03-16T01:00:00.000Z'],
	['Pacific/Tongatapu', '2027-01-08', '08:00', '2027-01-07T19:00:00.000Z'],
])('in %s, %s at %s is %s', (timeZone, date, time, expectedInstant) => {
	setTimeZone(timeZone);

	expect(getInstant(date, time)).toBe(expectedInstant);
});

test.each([
	['Europe/Paris', '2027-03-28', '02:00'],
	['Europe/Paris', '2027-03-28', '02:30'],
	['America/Los_Angeles', '2027-03-14', '02:59'],
	['America/Santiago', '2027-09-05', '00:15'],
	['Australia/Lord_Howe', '2027-10-03', '02:15'],
])('in %s, %s at %s is skipped and has no instant', (timeZone, date, time) => {
	setTimeZone(timeZone);

	expect(getInstant(date, time)).toBeNull();
});

test('a time that occurs twice resolves to its first occurrence', () => {
	setTimeZone('Europe/Paris');

	expect(getInstant('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('the day on which the clocks go forward spans 23 hours', () => {
	setTimeZone('Europe/Paris');

	expect(getDateInterval('2027-03-28')).toEqual({
		start: '2027-03-27T23:00:00.000Z',
		end: '2027-03-28T22:00:00.000Z',
	});
});

test('a Sunday ends the week that began on the Monday before', () => {
	expect(listWeekDates('2027-01-03')).toEqual([
		'2026-12-28',
		'2026-12-29',
		'2026-12-30',
		'2026-12-31',
		'2027-01-01',
		'2027-01-02',
		'2027-01-03',
	]);
});
