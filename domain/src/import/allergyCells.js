import isEqual from 'lodash/isEqual.js';
import { appendAllergies } from '../patients/patientAllergies.js';
import { createWordKey, listWords } from './listWords.js';

const createWordSet = (words) => new Set(listWords(words));

const NEGATIONS = createWordSet(`
	no none nil nothing denies negative false nka nkda nkma aucun aucune non pas sans néant rien ras`);
const FILLERS = createWordSet(`
	known reported any drug medication allergy allergies allergie allergique d'allergie d'allergies
	connu connue connues déclarée signalée médicamenteuse médicamenteuses à signaler`);
// Entries that say that nobody asked, or whose answer does not cover drugs.
const NOT_RECORDED_KEYS = new Set(
	`-, 0, n/a, null, tbc, unknown, unsure, not known, not asked, not recorded, not documented,
	none recorded, none documented, no allergies recorded, no data, nkfa, no food allergies,
	no known food allergies, inconnu, inconnue, inconnues, non connu, non connue, non connues, nr, nc,
	non renseigné, non renseignée, non renseignées, non précisé, non précisée, ne sait pas`
		.split(',')
		.map(createWordKey),
);

const NO_KNOWN_ALLERGIES = 'No known allergies';
const JSON_STRING = String.raw`"(?:[^"\\\x00-\x1f]|\\["\\/bfnrt]|\\u[\da-f]{4})*"`;
const JSON_STRING_ARRAY = new RegExp(String.raw`^\[${JSON_STRING}(?:, ?${JSON_STRING})*\]$`);

/** Returns 'allergy', 'noneKnown' or 'notRecorded'. One unlisted word makes `entry` an allergy. */
function classifyEntry(entry) {
	const words = listWords(entry.replaceAll('.', ''));
	if (NOT_RECORDED_KEYS.has(words.join(''))) return 'notRecorded';
	const isDenial =
		words.some((word) => NEGATIONS.has(word)) &&
		words.every((word) => NEGATIONS.has(word) || FILLERS.has(word));
	return isDenial ? 'noneKnown' : 'allergy';
}

/**
 * Returns `{ allergies, hasNoKnownAllergies }`. A JSON array of strings lists the allergies exactly.
 * Other text is split as in the patient form.
 */
export function parseAllergyCell(text) {
	if (JSON_STRING_ARRAY.test(text))
		return { allergies: JSON.parse(text), hasNoKnownAllergies: false };
	const entries = appendAllergies([], text.replaceAll('|', ';'));
	const kinds = entries.map(classifyEntry);
	const allergies = entries.filter((_entry, index) => kinds[index] === 'allergy');
	return { allergies, hasNoKnownAllergies: allergies.length === 0 && kinds.includes('noneKnown') };
}

/** Returns the plainest text from which `parseAllergyCell` restores the allergies of a patient. */
export function formatAllergyCell({ allergies, hasNoKnownAllergies }) {
	if (allergies.length === 0) return hasNoKnownAllergies ? NO_KNOWN_ALLERGIES : '';
	const text = allergies.join('; ');
	return isEqual(parseAllergyCell(text).allergies, allergies) ? text : JSON.stringify(allergies);
}
