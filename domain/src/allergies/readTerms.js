import { getDrugIndex } from './drugIndex.js';
import { getNameKey, splitWords } from './drugWords.js';
import { guessSubstances } from './guessSubstances.js';

const MAX_NAME_WORD_COUNT = 4;
const MIN_UNLISTED_NAME_LENGTH = 3;

// A separator inside brackets belongs to a remark: "penicillin (rash, other antibiotics OK)".
const ITEM_SEPARATOR = /(?:[,;/+&\n]|\s(?:and|et|with|avec)\s)(?![^([]{0,200}[)\]])/i;

export function isIgnoredWord(word) {
	return /^(\d+|[a-z])$/.test(word) || getDrugIndex().ignoredKeys.has(getNameKey([word]));
}

function readListedName(words) {
	const { substancesByKey, classesByVagueKey } = getDrugIndex();
	const key = getNameKey(words);
	if (substancesByKey.has(key)) {
		return { kind: 'listed', words, substances: substancesByKey.get(key) };
	}
	if (classesByVagueKey.has(key)) {
		return { kind: 'vague', words, substances: classesByVagueKey.get(key) };
	}
	return words.length > 1 ? readListedName(words.slice(0, -1)) : null;
}

function readOtherWord(word) {
	const key = getNameKey([word]);
	const isCommon =
		word.length < MIN_UNLISTED_NAME_LENGTH ||
		isIgnoredWord(word) ||
		getDrugIndex().qualifierKeys.has(key);
	return isCommon
		? { kind: 'common', words: [word], substances: [] }
		: { kind: 'unlisted', words: [word], substances: guessSubstances(key) };
}

/**
 * Divides `words` into terms `{ kind, words, substances }`, longest name first. `kind` is 'listed'
 * (a name in the table), 'vague' (one of a class's `vagueNames`), 'common' (a dose, a salt, a
 * symptom) or 'unlisted', whose `substances` are a guess.
 */
function readTerms(words) {
	const terms = [];
	let index = 0;
	while (index < words.length) {
		const nextWords = words.slice(index, index + MAX_NAME_WORD_COUNT);
		const term = readListedName(nextWords) ?? readOtherWord(words[index]);
		terms.push(term);
		index += term.words.length;
	}
	return terms;
}

/** Returns the terms of each item of a list such as "latex, penicillin and codeine". */
export function readItems(text) {
	return text.split(ITEM_SEPARATOR).map((item) => readTerms(splitWords(item)));
}

export function listSubstances(terms, kinds) {
	return terms.filter(({ kind }) => kinds.includes(kind)).flatMap((term) => term.substances);
}
