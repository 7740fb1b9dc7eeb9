import { appendAllergies, getAllergyStatus } from '../patientAllergies.js';

test.each([
	[{ allergies: [], hasNoKnownAllergies: false }, 'notRecorded'],
	[{ allergies: [], hasNoKnownAllergies: true }, 'noneKnown'],
	[{ allergies: ['latex'], hasNoKnownAllergies: false }, 'listed'],
	[{ allergies: ['latex'], hasNoKnownAllergies: true }, 'listed'],
	[{}, 'hidden'],
])('the allergy status of %j is %s', (patient, expectedStatus) => {
	expect(getAllergyStatus(patient)).toBe(expectedStatus);
});

test.each([
	[' penicillin, latex ;iodine ', ['penicillin', 'latex', 'iodine']],
	['penicillin (rash, 2019), latex', ['penicillin (rash, 2019)', 'latex']],
	['1,4-dioxane', ['1,4-dioxane']],
	[' , ', []],
	['', []],
])('splits the allergy text %j into %j', (text, expectedAllergies) => {
	expect(appendAllergies([], text)).toEqual(expectedAllergies);
});

test('skips an allergy that differs from a listed one only by case or accents', () => {
	expect(appendAllergies(['pénicilline'], 'Penicilline, latex')).toEqual(['pénicilline', 'latex']);
});
