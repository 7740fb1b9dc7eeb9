import uniq from 'lodash/uniq.js';
import { getNameKey } from './drugWords.js';
import { listSubstances, readItems } from './readTerms.js';
import { isKindOf } from './substances.js';

const ABSENT_INGREDIENT = /\b\w+-free\b|\b(?:sans|without) \p{L}+/giu;
// The slash of "250 mg/5 ml" does not start another component.
const CONCENTRATION_SLASH = /\/(?=[\d. ]{0,6}(?:ml|mg|hr|actuat)\b)/gi;

function readDrugItems(name) {
	return readItems(name.replace(ABSENT_INGREDIENT, ' ').replace(CONCENTRATION_SLASH, ' '));
}

/** Leaves out a class that only describes one of the other substances: "insulin (Lantus)". */
function keepMostSpecific(substances) {
	return substances.filter(
		(substance) => !substances.some((other) => other !== substance && isKindOf(other, substance)),
	);
}

function areAllListed(items) {
	const hasTerm = (terms, kind) => terms.some((term) => term.kind === kind);
	const components = items.filter(
		(terms) => hasTerm(terms, 'listed') || hasTerm(terms, 'unlisted'),
	);
	return components.length > 0 && components.every((terms) => hasTerm(terms, 'listed'));
}

/**
 * Returns a drug's `substances`, the `wordKeys` of all its words, and `isRecognized`, which is
 * false when any of its components is not in the table.
 */
export function parseDrug(drugName, ingredients = []) {
	const nameItems = readDrugItems(drugName);
	const ingredientItems = ingredients.flatMap(readDrugItems);
	const terms = [...nameItems, ...ingredientItems].flat();
	return {
		substances: keepMostSpecific(uniq(listSubstances(terms, ['listed', 'unlisted']))),
		wordKeys: new Set(terms.flatMap(({ words }) => words).map((word) => getNameKey([word]))),
		isRecognized: areAllListed(ingredients.length > 0 ? ingredientItems : nameItems),
	};
}
