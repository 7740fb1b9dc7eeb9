import { getPatientKeys } from './patientKeys.js';

/**
 * Returns `[{ patient, reason }]` for each of `patients` that may be the same person as
 * `candidate`. `reason` is 'nameAndBirthDate' or 'recordNumber'.
 */
export function findDuplicatePatients(patients, candidate) {
	return patients
		.map((patient) => ({ patient, reason: getDuplicateReason(patient, candidate) }))
		.filter(({ reason }) => reason !== null);
}

/**
 * Returns the duplicates of `values` that were not already duplicates of `originalPatient`, so that
 * an edit warns neither about its own record nor twice about a namesake. `originalPatient` is
 * undefined for a new patient.
 */
export function findNewDuplicatePatients(patients, values, originalPatient) {
	const duplicates = findDuplicatePatients(patients, values);
	if (!originalPatient) {
		return duplicates;
	}
	return duplicates.filter(
		({ patient }) =>
			patient.id !== originalPatient.id && getDuplicateReason(patient, originalPatient) === null,
	);
}

function getDuplicateReason(patient, candidate) {
	const patientKeys = getPatientKeys(patient);
	const candidateKeys = getPatientKeys(candidate);
	if (patient.birthDate === candidate.birthDate && hasSameName(patientKeys, candidateKeys)) {
		return 'nameAndBirthDate';
	}
	if (
		candidateKeys.recordNumber !== '' &&
		candidateKeys.recordNumber === patientKeys.recordNumber
	) {
		return 'recordNumber';
	}
	return null;
}

// Swapped first and last names are a common registration error.
function hasSameName(first, second) {
	return (
		(first.lastName === second.lastName && first.firstName === second.firstName) ||
		(first.lastName === second.firstName && first.firstName === second.lastName)
	);
}
