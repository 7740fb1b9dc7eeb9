import { findDuplicatePatients, findNewDuplicatePatients } from '../findDuplicatePatients.js';

const patient = {
	id: 'existing',
	lastName: 'Martin',
	firstName: 'Hélène',
	birthDate: '1950-04-02',
	recordNumber: 'R-0142',
};
const candidate = { lastName: 'Martin', firstName: 'Helene', birthDate: '1950-04-02' };

test('the same name without accents and the same birth date is a duplicate', () => {
	expect(findDuplicatePatients([patient], candidate)).toEqual([
		{ patient, reason: 'nameAndBirthDate' },
	]);
});

test('swapped first and last names with the same birth date are a duplicate', () => {
	const swapped = { ...candidate, lastName: 'Helene', firstName: 'Martin' };

	expect(findDuplicatePatients([patient], swapped)).toHaveLength(1);
});

test('the same record number under another name is a duplicate', () => {
	const other = { ...candidate, lastName: 'Dubois', recordNumber: 'r0142' };

	expect(findDuplicatePatients([patient], other)).toEqual([{ patient, reason: 'recordNumber' }]);
});

test('a namesake with another birth date is not a duplicate', () => {
	expect(findDuplicatePatients([patient], { ...candidate, birthDate: '1975-04-02' })).toEqual([]);
});

test('twins without record numbers are not duplicates', () => {
	const twin = { ...patient, firstName: 'Claire', recordNumber: null };

	expect(findDuplicatePatients([twin], candidate)).toEqual([]);
});

test('an edited patient is not a duplicate of its own record', () => {
	expect(findNewDuplicatePatients([patient], candidate, patient)).toEqual([]);
});

test('an edit does not report a duplicate that existed before it', () => {
	const namesake = { ...candidate, id: 'namesake' };

	expect(findNewDuplicatePatients([patient, namesake], candidate, namesake)).toEqual([]);
});

test('an edit reports a duplicate that it creates', () => {
	const original = { ...candidate, id: 'edited', birthDate: '1950-02-04' };

	expect(findNewDuplicatePatients([patient, original], candidate, original)).toHaveLength(1);
});
