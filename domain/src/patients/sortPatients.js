import { getPatientKeys } from './patientKeys.js';

/** Returns a copy of `patients` sorted by last name, then first name; stubs sort by pseudonym. */
export function sortPatients(patients) {
	const patientsByKey = new Map();
	for (const patient of patients) patientsByKey.set(getPatientKeys(patient).sortKey, patient);
	// Without a comparator, the sort calls no JavaScript.
	return [...patientsByKey.keys()].sort().map((sortKey) => patientsByKey.get(sortKey));
}
