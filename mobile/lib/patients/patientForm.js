import { appendAllergies } from '@curvalis/domain/patients/patientAllergies';
import { createPatientSchema } from '@curvalis/domain/schemas/patient';
import { z } from 'zod';

/** Returns the initial form values for `patient`, or for a new patient if it is undefined. */
export function getPatientFormValues(patient) {
	return {
		lastName: patient?.lastName ?? '',
		firstName: patient?.firstName ?? '',
		birthDate: patient?.birthDate ?? '',
		sex: patient?.sex ?? 'unknown',
		recordNumber: patient?.recordNumber ?? '',
		allergies: patient?.allergies ?? [],
		allergyText: '',
		hasNoKnownAllergies: patient?.hasNoKnownAllergies ?? false,
		contacts: patient?.contacts ?? '',
	};
}

/** Returns the schema that turns form values into a patient payload. */
export function createPatientFormSchema(currentDate) {
	return z.preprocess(mergeAllergyText, createPatientSchema(currentDate));
}

// `allergyText` is typed but not yet added as a chip. Save must not lose it.
function mergeAllergyText({ allergyText, ...values }) {
	const allergies = appendAllergies(values.allergies, allergyText);
	const hasNoKnownAllergies = values.hasNoKnownAllergies && allergies.length === 0;
	return { ...values, allergies, hasNoKnownAllergies };
}
