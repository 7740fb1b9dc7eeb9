import { alignTokens } from './alignTokens.js';

// Only whitespace ends a word, so that "2.5" against "2.75" highlights the whole number.
const splitWords = (text) => text.match(/^\s+|\S+\s*/g) ?? [];

/**
 * Splits `text` into segments `{ text, isChanged }`, where a changed segment is a run of words
 * that `comparedText` lacks. The segments concatenate to exactly `text`.
 */
export function diffText(text, comparedText) {
	return alignTokens(splitWords(text), splitWords(comparedText))
		.filter(({ firstText }) => firstText !== '')
		.map(({ firstText, isChanged }) => ({ text: firstText, isChanged }));
}
