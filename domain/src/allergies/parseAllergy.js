import { isIgnoredWord, listSubstances, readItems } from './readTerms.js';

/** A vague name counts only alone: "pen" is penicillin, but not in "insulin pen". */
function listAllergens(terms) {
	const substances = listSubstances(terms, ['listed', 'unlisted']);
	return substances.length > 0 ? substances : listSubstances(terms, ['vague']);
}

/** The whole item, and each word that may be the name of a drug that the table lacks. */
function listPhrases(terms) {
	const itemWords = terms.flatMap(({ kind, words }) =>
		kind === 'listed' ? words : words.filter((word) => !isIgnoredWord(word)),
	);
	const unlistedNames = terms.filter(({ kind }) => kind === 'unlisted').map(({ words }) => words);
	return itemWords.length > 0 ? [itemWords, ...unlistedNames] : [];
}

/**
 * Reads one entry of an allergy list. Returns `allergens`, the substances that it names, and
 * `phrases`, lists of words that match a drug whose name has all of them.
 */
export function parseAllergy(allergy) {
	const items = readItems(allergy);
	return { allergens: items.flatMap(listAllergens), phrases: items.flatMap(listPhrases) };
}
