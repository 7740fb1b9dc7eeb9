import { diffText } from '../diffText.js';

const listChangedTexts = (segments) =>
	segments.filter(({ isChanged }) => isChanged).map(({ text }) => text.trim());

test('marks the words that the compared text lacks', () => {
	const segments = diffText('Sleeps well. Walks daily.', 'Sleeps well. Dizzy twice.');

	expect(listChangedTexts(segments)).toEqual(['Walks daily.']);
});

test('marks a whole decimal number when one digit differs', () => {
	expect(listChangedTexts(diffText('Take 2.5 mg', 'Take 2.75 mg'))).toEqual(['2.5']);
});

test('marks nothing when only whitespace differs', () => {
	expect(listChangedTexts(diffText('BP stable\nPulse 70', 'BP stable  Pulse 70 '))).toEqual([]);
});

test('returns segments that concatenate to the text', () => {
	const text = '  Plan:\n\n- rest\t\n- review ';

	const segments = diffText(text, 'Plan: review');

	expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

test('marks the whole text when more words differ than the diff limit allows', () => {
	const buildText = (prefix) => `Start ${Array.from({ length: 5000 }, () => prefix).join(' ')}`;

	const segments = diffText(buildText('left'), buildText('right'));

	expect(segments).toEqual([{ text: buildText('left'), isChanged: true }]);
});
