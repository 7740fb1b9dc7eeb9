import { createPatientFormSchema, getPatientFormValues } from '../patientForm.js';

function parseForm(overrides) {
	const identity = { lastName: 'Moreau', firstName: 'Hélène', birthDate: '1959-03-14' };
	return createPatientFormSchema('2027-01-08').safeParse({
		...getPatientFormValues(),
		...identity,
		...overrides,
	});
}

test('a name and a birth date give a patient whose allergies are not recorded', () => {
	expect(parseForm().data).toEqual({
		lastName: 'Moreau',
		firstName: 'Hélène',
		birthDate: '1959-03-14',
		sex: 'unknown',
		recordNumber: null,
		allergies: [],
		hasNoKnownAllergies: false,
		contacts: '',
	});
});

test('an allergy that was typed but not added is saved', () => {
	const { data } = parseForm({ allergies: ['penicillin'], allergyText: 'latex' });

	expect(data.allergies).toEqual(['penicillin', 'latex']);
});

test('a typed allergy clears hasNoKnownAllergies', () => {
	const { data } = parseForm({ hasNoKnownAllergies: true, allergyText: 'latex' });

	expect(data.hasNoKnownAllergies).toBe(false);
});

test('a typed allergy over the length limit is an error on allergies', () => {
	const { error } = parseForm({ allergyText: 'x'.repeat(201) });

	expect(error.issues).toMatchObject([{ path: ['allergies', 0], message: 'too_long' }]);
});
