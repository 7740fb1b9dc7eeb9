import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import union from 'lodash/union.js';
import { IGNORED_WORDS, LOOKALIKE_WORDS, QUALIFIER_WORDS } from './data/commonWords.js';
import { CLASSES, COMBINATIONS, INGREDIENTS } from './data/drugTable.js';
import { getNameKey, splitWords } from './drugWords.js';

const getKey = (name) => getNameKey(splitWords(name));

/** Returns a map from the key of each of `names` to `substances`, over all `entries`. */
function indexNames(entries) {
	const substancesByKey = new Map();
	for (const { names, substances } of entries) {
		for (const key of names.map(getKey)) {
			substancesByKey.set(key, union(substancesByKey.get(key), substances));
		}
	}
	return substancesByKey;
}

function listGenericNames({ name, synonyms = [], vagueNames = [] }) {
	return vagueNames.includes(name) ? synonyms : [name, ...synonyms];
}

function buildDrugIndex() {
	const entries = [...INGREDIENTS, ...CLASSES];
	const substancesByKey = indexNames([
		...entries.map((entry) => ({
			names: [...listGenericNames(entry), ...(entry.brands ?? [])],
			substances: [entry.name],
		})),
		...COMBINATIONS.map(({ names, ingredients }) => ({ names, substances: ingredients })),
	]);
	return {
		substancesByKey,
		classesByVagueKey: indexNames(
			CLASSES.map(({ name, vagueNames = [] }) => ({ names: vagueNames, substances: [name] })),
		),
		genericKeys: new Set(entries.flatMap(listGenericNames).map(getKey)),
		keysByInitial: groupBy([...substancesByKey.keys()], (key) => key[0]),
		classSuffixes: CLASSES.flatMap(({ name, suffixes = [] }) =>
			suffixes.map((suffix) => ({ suffix: getKey(suffix), className: name })),
		),
		ignoredKeys: new Set(IGNORED_WORDS.map(getKey)),
		qualifierKeys: new Set(QUALIFIER_WORDS.map(getKey)),
		lookalikeKeys: new Set(LOOKALIKE_WORDS.map(getKey)),
	};
}

/** Returns the drug table by name key. It is built on first use, to keep it out of start-up. */
export const getDrugIndex = once(buildDrugIndex);
