import { createMatchKey, getPatientKeys } from './patientKeys.js';

const entriesByList = new WeakMap();

function getSearchEntries(patients) {
	if (!entriesByList.has(patients)) {
		const buildEntry = (patient) => ({ patient, searchKey: getPatientKeys(patient).searchKey });
		entriesByList.set(patients, patients.map(buildEntry));
	}
	return entriesByList.get(patients);
}

/**
 * Returns the patients whose name, record number or pseudonym contains every word of `query`,
 * in their original order. The array `patients` is indexed once, so it must not be mutated.
 */
export function searchPatients(patients, query) {
	const terms = query
		.split(/[\s,]+/)
		.map(createMatchKey)
		.filter(Boolean);
	if (terms.length === 0) return patients;

	let matches = getSearchEntries(patients);
	for (const term of terms) matches = matches.filter(({ searchKey }) => searchKey.includes(term));
	return matches.map(({ patient }) => patient);
}
