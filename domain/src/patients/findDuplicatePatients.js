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
	if (!originalPatient) return duplicates;
	return duplicates.filter(
		({ patient }) =>
			patient.id !== originalPatient.id && getDuplicateReason(patient, originalPatient) === null,
	);
}

/** Returns `{ nameAndBirthDate, recordNumber }`. Patients who share a non-empty key are duplicates. */
export function getDuplicateKeys(patient) {
	const { lastName, firstName, recordNumber } = getPatientKeys(patient);
	// Swapped first and last names are a common registration error.
	const name = lastName < firstName ? `${lastName} ${firstName}` : `${firstName} ${lastName}`;
	return { nameAndBirthDate: `${name} ${patient.birthDate}`, recordNumber };
}

function getDuplicateReason(patient, candidate) {
	const patientKeys = getDuplicateKeys(patient);
	const { nameAndBirthDate, recordNumber } = getDuplicateKeys(candidate);
	if (nameAndBirthDate === patientKeys.nameAndBirthDate) return 'nameAndBirthDate';
	return recordNumber !== '' && recordNumber === patientKeys.recordNumber ? 'recordNumber' : null;
}
