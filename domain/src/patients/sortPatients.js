import { compareKeys } from '../text/compareKeys.js';
import { getPatientKeys } from './patientKeys.js';

/** Returns a copy of `patients` sorted by last name, then first name; stubs sort by pseudonym. */
export function sortPatients(patients) {
	return patients
		.map((patient) => ({ patient, sortKey: `${getPatientKeys(patient).searchKey} ${patient.id}` }))
		.sort((first, second) => compareKeys(first.sortKey, second.sortKey))
		.map(({ patient }) => patient);
}
