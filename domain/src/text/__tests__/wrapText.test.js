import fc from 'fast-check';
import { measureText } from '../measureText.js';
import { wrapText } from '../wrapText.js';

const FONT = { fontSize: 10 };
const anyText = fc.string({ unit: fc.constantFrom(...'Wim. é漢。ش🙂\u0301'), maxLength: 300 });
const removeSpaces = (text) => text.replaceAll(' ', '');

test('breaks a line between words', () => {
	expect(wrapText('one two three', FONT, 40)).toEqual(['one two', 'three']);
});

test('does not break a dose at its hyphen or decimal point', () => {
	expect(wrapText('take 0.5-1.5', FONT, 40)).toEqual(['take', '0.5-1.5']);
});

test('keeps the indentation of a paragraph', () => {
	expect(wrapText('  1. Rest', FONT, 100)).toEqual(['  1. Rest']);
});

test('breaks Chinese between characters, but not before a full stop', () => {
	expect(wrapText('膝盖疼痛。', FONT, 40)).toEqual(['膝盖疼', '痛。']);
});

test('keeps a combining accent with its letter when it splits a word', () => {
	expect(wrapText('e\u0301e\u0301', FONT, 6)).toEqual(['e\u0301', 'e\u0301']);
});

test('loses no character of any text', () => {
	fc.assert(
		fc.property(anyText, (text) => {
			expect(removeSpaces(wrapText(text, FONT, 30).join(''))).toBe(removeSpaces(text));
		}),
	);
});

test('makes no line of any text wider than maxWidth', () => {
	fc.assert(
		fc.property(anyText, (text) => {
			const widths = wrapText(text, FONT, 30.05).map((line) => measureText(line, FONT));
			expect(Math.max(...widths)).toBeLessThanOrEqual(30.05);
		}),
	);
});
