import { normalizeText } from '../text/normalizeText.js';

const SEPARATORS = /[\s!-/:-@[-`{-~°\u2010-\u2015]+/;

/** Returns the normalized words of `text`, without its punctuation. */
export function listWords(text) {
	return normalizeText(text).split(SEPARATORS).filter(Boolean);
}

/** Returns a key that is equal for "Date of birth", "date_of_birth" and "DateOfBirth". */
export function createWordKey(text) {
	return listWords(text).join('');
}
