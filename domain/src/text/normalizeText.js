const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ]/g;
const ASCII_WORD = /^[\w-]*$/;
const WHITESPACE = /\s+/g;

// Unicode gives these letters no decomposition into a base letter and a combining mark.
const LETTER_REPLACEMENTS = {
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ß: 'ss',
	ł: 'l',
	đ: 'd',
	ð: 'd',
	þ: 'th',
	ħ: 'h',
	ı: 'i',
	ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the comparison key of `text`: lowercase, without diacritics or apostrophes, with
 * whitespace trimmed and collapsed. Other punctuation is preserved. Not for display.
 */
export function normalizeText(text) {
	if (ASCII_WORD.test(text)) return text.toLowerCase();
	return text
		.replace(APOSTROPHES, '')
		.normalize('NFKD')
		.toLowerCase()
		.replace(COMBINING_MARKS, '')
		.replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
		.replace(WHITESPACE, ' ')
		.trim();
}
