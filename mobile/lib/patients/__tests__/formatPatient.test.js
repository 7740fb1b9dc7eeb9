import { restoreTimeZone, setTimeZone } from '../../../../test/support/timeZone.js';
import {
	formatAge,
	formatLastConsultation,
	formatPatientDetails,
	formatPatientLabel,
} from '../formatPatient.js';

const patient = {
	lastName: 'Moreau',
	firstName: 'Hélène',
	birthDate: '1980-03-01',
	sex: 'f',
	recordNumber: 'R-0142',
};

afterEach(restoreTimeZone);

test.each(['Pacific/Tongatapu', 'America/Los_Angeles', 'Europe/Paris'])(
	'the birth date and the age on a birthday are the same in %s',
	(timeZone) => {
		setTimeZone(timeZone);

		expect(formatPatientDetails(patient, '2027-03-01')).toBe('F · 47 y · 1 Mar 1980 · R-0142');
	},
);

test('the details omit an unknown sex and a missing record number', () => {
	const details = formatPatientDetails(
		{ ...patient, sex: 'unknown', recordNumber: null },
		'2027-03-01',
	);

	expect(details).toBe('47 y · 1 Mar 1980');
});

test('the label has the name and the birth date', () => {
	expect(formatPatientLabel(patient)).toBe('Moreau, Hélène · 1\u00a0Mar\u00a01980');
});

test('the label of a stub is its pseudonym', () => {
	expect(formatPatientLabel({ id: '0b6c1f0e-5d0a-4c7e-9b1e-77aa3f9a2c41' })).toBe(
		'Patient 3F9A-2C41',
	);
});

test('the age of an infant is in months', () => {
	expect(formatAge('2026-05-02', '2027-01-08')).toBe('8 mo');
});

test.each([
	['2027-01-08T02:00:00.000Z', 'Europe/Paris', 'Seen today'],
	['2027-01-08T02:00:00.000Z', 'America/Los_Angeles', 'Seen yesterday'],
	['2027-01-03T12:00:00.000Z', 'Pacific/Tongatapu', 'Seen 4 Jan'],
	['2026-12-22T12:00:00.000Z', 'Europe/Paris', 'Seen 22 Dec 2026'],
	[null, 'Europe/Paris', 'No consultation yet'],
])('a last consultation at %s in %s is %j', (instant, timeZone, expectedText) => {
	setTimeZone(timeZone);

	expect(formatLastConsultation(instant, '2027-01-08')).toBe(expectedText);
});
