import { searchPatients } from '../searchPatients.js';

const patients = [
	{ lastName: 'Sánchez', firstName: 'Ana', recordNumber: null },
	{ lastName: 'Nowak', firstName: 'Łukasz', recordNumber: null },
	{ lastName: 'Holm', firstName: 'Søren', recordNumber: null },
	{ lastName: 'O’Brien', firstName: 'Niamh', recordNumber: null },
	{ lastName: 'Moreau', firstName: 'Hélène', recordNumber: 'R-0142' },
	{ lastName: 'Martin', firstName: 'Hélène', recordNumber: 'R-0200' },
	{ lastName: 'van der Berg', firstName: 'Jean-Pierre', recordNumber: null },
];

function searchLastNames(query) {
	return searchPatients(patients, query).map((patient) => patient.lastName);
}

test.each([
	['sanchez', ['Sánchez']],
	['lukasz', ['Nowak']],
	['soren', ['Holm']],
	['obrien', ['O’Brien']],
	["o'brien", ['O’Brien']],
	['helene moreau', ['Moreau']],
	['Moreau, Hélène', ['Moreau']],
	['HEL', ['Moreau', 'Martin']],
	['jean pierre', ['van der Berg']],
	['vanderberg', ['van der Berg']],
	['R-0142', ['Moreau']],
	['r0142', ['Moreau']],
	['142', ['Moreau']],
	['helene holm', []],
	['(.*', []],
	['null', []],
])('query %j matches %j', (query, expectedLastNames) => {
	expect(searchLastNames(query)).toEqual(expectedLastNames);
});

test('a blank query matches every patient', () => {
	expect(searchPatients(patients, '  ')).toEqual(patients);
});

test('an edited patient matches the new name although the old keys are cached', () => {
	const patient = { id: 'a', lastName: 'Moreau', firstName: 'Hélène' };
	searchPatients([patient], 'moreau');
	const editedPatient = { ...patient, lastName: 'Dubois' };

	expect(searchPatients([editedPatient], 'dubois')).toEqual([editedPatient]);
});

test('a stub matches its pseudonym', () => {
	const stub = { id: '0b6c1f0e-5d0a-4c7e-9b1e-77aa3f9a2c41' };

	expect(searchPatients([stub], '3F9A-2C41')).toEqual([stub]);
});
