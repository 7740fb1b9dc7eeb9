import { readBirthDate } from '../birthDates.js';

const readDate = (text) => readBirthDate(text, { currentDate: '2027-01-08', dateOrder: null });

test.each([
	'1959-03-14',
	'1959/3/14',
	'19590314',
	'14031959',
	'14/03/1959',
	'3/14/1959',
	'14.03.1959',
	'14-03-59',
	'14 Mar 1959',
	'14-MAR-59',
	'14MAR1959',
	'14th of March 1959',
	'March 14th, 1959',
	'Mar. 14, 1959',
	'Saturday, March 14, 1959',
	'samedi 14 mars 1959',
	'1959-03-14 00:00:00',
	'1959-03-14T00:00:00.000Z',
	'1959-03-14T00:00:00+01:00',
	'14/03/1959 0:00',
	'3/14/1959 12:00:00 AM',
])('reads %s as 1959-03-14', (text) => {
	expect(readDate(text)).toEqual({ value: '1959-03-14' });
});

test.each([
	['1er août 1980', '1980-08-01'],
	['29 févr. 2000', '2000-02-29'],
	['8 Jan 27', '2027-01-08'],
	['9 Jan 27', '1927-01-09'],
])('reads %s as %s', (text, value) => {
	expect(readDate(text)).toEqual({ value });
});

test.each([
	['31/04/1980', 'invalid_date'],
	['1900-02-29', 'invalid_date'],
	['1980-13-01', 'invalid_date'],
	['00/00/1980', 'invalid_date'],
	['14 Marx 1959', 'invalid_date'],
	['March 1959', 'invalid_date'],
	['1959', 'invalid_date'],
	['21623', 'date_is_number'],
	['1959-03-13T23:00:00.000Z', 'date_in_utc'],
	['01.02.1980', 'ambiguous_date'],
])('refuses %s as %s', (text, code) => {
	expect(readDate(text)).toEqual({ code });
});
