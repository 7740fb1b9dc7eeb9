import { normalizeText } from '../text/normalizeText.js';
import { getPseudonym, isPatientStub } from './patientStub.js';

const SEPARATORS = /[\s.,/_\u2010-\u2015-]/g;

// Records are immutable, so an edited patient is a new object and misses the cache.
const keysByPatient = new WeakMap();

/** Normalizes `text` and removes separators, so that "Jean-Pierre" equals "jean pierre". */
export function createMatchKey(text) {
	return normalizeText(text).replace(SEPARATORS, '');
}

/** Returns the normalized `{ lastName, firstName, recordNumber, searchKey, sortKey }` of `patient`. */
export function getPatientKeys(patient) {
	let keys = keysByPatient.get(patient);
	if (!keys) {
		keys = createPatientKeys(patient);
		keys.sortKey = `${keys.searchKey} ${patient.id}`;
		keysByPatient.set(patient, keys);
	}
	return keys;
}

function createPatientKeys(patient) {
	if (isPatientStub(patient)) {
		const searchKey = createMatchKey(getPseudonym(patient.id));
		return { lastName: '', firstName: '', recordNumber: '', searchKey };
	}
	const lastName = createMatchKey(patient.lastName);
	const firstName = createMatchKey(patient.firstName);
	const recordNumber = createMatchKey(patient.recordNumber ?? '');
	return {
		lastName,
		firstName,
		recordNumber,
		searchKey: `${lastName} ${firstName} ${recordNumber}`,
	};
}
