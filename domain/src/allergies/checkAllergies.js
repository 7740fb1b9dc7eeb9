import { getNameKey } from './drugWords.js';
import { findRelation } from './findRelation.js';
import { parseAllergy } from './parseAllergy.js';
import { parseDrug } from './parseDrug.js';

function findNameMatch(phrases, wordKeys) {
	const phrase = phrases.find((words) => words.every((word) => wordKeys.has(getNameKey([word]))));
	return phrase && { reason: 'name', ingredient: phrase.join(' ') };
}

/**
 * Compares a drug, by its typed name and its looked-up `ingredients`, with free-text `allergies`.
 * Returns at most one warning for each allergy: `{ allergy, reason, ingredient }`, with the
 * `memberLabel`, `allergen` and `basis` that the reason needs (see docs/treatments.md).
 * When `isDrugRecognized` is false, the absence of a warning says nothing about the drug's class.
 */
export function checkAllergies({ allergies, drugName, ingredients }) {
	const drug = parseDrug(drugName, ingredients ?? []);
	const warnings = allergies.flatMap((allergy) => {
		const { allergens, phrases } = parseAllergy(allergy);
		const match = findRelation(allergens, drug.substances) ?? findNameMatch(phrases, drug.wordKeys);
		return match ? [{ allergy, ...match }] : [];
	});
	return { warnings, isDrugRecognized: drug.isRecognized };
}
