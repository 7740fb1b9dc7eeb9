import { normalizeText } from '../text/normalizeText.js';

const ABBREVIATED_BETA = /β|(?:ß|\bb)(?=[- ]?(?:blo|lact))/gi;
const ELIDED_ARTICLE = /\b[dl]['’]/gi;
const TRADEMARK_SIGN = /[™®]/g;
const DOTTED_ABBREVIATION = /\b(?:[a-z]\.)+[a-z]\b/g;
const WORD = /\p{L}+|\d+/gu;

// Without these, "valproic acid" and "acide valproïque" have their words in the same order.
const CONNECTING_WORDS = new Set(['acid', 'acide', 'de', 'des', 'du', 'of', 'type']);

// Shorter names are abbreviations, in which every letter and space counts: "as a" is not "ASA".
const MIN_FOLDED_LENGTH = 5;

/** Returns the words and numbers of `text`, in lower case and without accents. */
export function splitWords(text) {
	const spacedText = text
		.replace(ABBREVIATED_BETA, 'beta ')
		.replace(ELIDED_ARTICLE, ' ')
		.replace(TRADEMARK_SIGN, ' ');
	const words = normalizeText(spacedText)
		.replace(DOTTED_ABBREVIATION, (abbreviation) => abbreviation.replaceAll('.', ''))
		.match(WORD);
	return (words ?? []).filter((word) => !CONNECTING_WORDS.has(word));
}

/** Removes the plural and the French endings: "pénicillines" becomes "penicillin". */
function removeEnding(word) {
	return word
		.replace(/^(.{3,})s$/, '$1')
		.replace(/ique$/, 'ic')
		.replace(/^(.{4,})e$/, '$1');
}

/** Gives British, American, French and phonetic spellings one form: "cephalexin", "cefalexin". */
function foldSpelling(name) {
	return name
		.replaceAll('ph', 'f')
		.replaceAll('th', 't')
		.replaceAll('chl', 'cl')
		.replace(/k(?=[a-z])/g, 'c')
		.replaceAll('y', 'i')
		.replace(/[ao]e/g, 'e')
		.replace(/([a-z])\1+/g, '$1');
}

/** Returns the key that all spellings, plurals and hyphenations of the name `words` share. */
export function getNameKey(words) {
	const stems = words.map(removeEnding);
	const name = stems.join('');
	return name.length < MIN_FOLDED_LENGTH ? stems.join(' ') : foldSpelling(name);
}
