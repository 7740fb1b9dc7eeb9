import { createMatchKey, getPatientKeys } from './patientKeys.js';

/**
 * Returns the patients whose name, record number or pseudonym contains every word of `query`,
 * in their original order.
 */
export function searchPatients(patients, query) {
	const terms = query
		.split(/[\s,]+/)
		.map(createMatchKey)
		.filter(Boolean);
	let matches = patients;
	for (const term of terms) {
		matches = matches.filter((patient) => getPatientKeys(patient).searchKey.includes(term));
	}
	return matches;
}
