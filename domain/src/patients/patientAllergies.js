import { normalizeText } from '../text/normalizeText.js';

/** Returns 'listed', 'noneKnown', 'notRecorded', or 'hidden' if the member may not view allergies. */
export function getAllergyStatus(patient) {
	if (patient.allergies === undefined) return 'hidden';
	if (patient.allergies.length > 0) return 'listed';
	return patient.hasNoKnownAllergies ? 'noneKnown' : 'notRecorded';
}

// A comma inside parentheses or between digits is part of the entry:
// "penicillin (rash, 2019)", "1,4-dioxane".
const ALLERGY_ENTRY = /(?:\([^()]*\)|\d,\d|[^,;\n])+/g;

/** Returns `allergies` followed by each comma-separated entry of `text` that is not yet listed. */
export function appendAllergies(allergies, text) {
	const result = [...allergies];
	const keys = new Set(allergies.map(normalizeText));
	for (const entry of text.match(ALLERGY_ENTRY) ?? []) {
		const key = normalizeText(entry);
		if (key !== '' && !keys.has(key)) {
			keys.add(key);
			result.push(entry.trim());
		}
	}
	return result;
}
