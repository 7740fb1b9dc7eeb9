import { getAge, getAgeInYears } from '../age.js';

test.each([
	['1959-03-14', '2027-03-13', 67, 'years'],
	['1959-03-14', '2027-03-14', 68, 'years'],
	['2000-02-29', '2027-02-28', 26, 'years'],
	['2000-02-29', '2027-03-01', 27, 'years'],
	['2025-01-08', '2027-01-08', 2, 'years'],
	['2025-01-09', '2027-01-08', 23, 'months'],
	['2026-05-02', '2027-01-08', 8, 'months'],
	['2026-12-08', '2027-01-08', 1, 'months'],
	['2026-12-09', '2027-01-08', 30, 'days'],
	['2027-01-08', '2027-01-08', 0, 'days'],
	['2027-01-09', '2027-01-08', 0, 'days'],
])('born on %s, the age on %s is %d %s', (birthDate, currentDate, value, unit) => {
	expect(getAge(birthDate, currentDate)).toEqual({ value, unit });
});

test('an infant has an age in years of 0', () => {
	expect(getAgeInYears('2026-05-02', '2027-01-08')).toBe(0);
});
