import { getPatientKeys } from './patientKeys.js';

/**
 * Returns `[{ patient, reason }]` for each of `patients` that may be the same person as
 * `candidate`. `reason` is 'nameAndBirthDate' or 'recordNumber'. The record whose id is
 * `candidate.id` is excluded.
 */
export function findDuplicatePatients(patients, candidate) {
	return patients
		.filter((patient) => patient.id !== candidate.id)
		.map((patient) => ({ patient, reason: getDuplicateReason(patient, candidate) }))
		.filter(({ reason }) => reason !== null);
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
