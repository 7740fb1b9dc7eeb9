import fc from 'fast-check';
import { mergeTexts } from '../mergeTexts.js';

test('keeps a common sentence once and both additions', () => {
	const text = mergeTexts('Sleeps well. Walks daily.', 'Sleeps well. Dizzy twice.');

	expect(text).toBe('Sleeps well. Walks daily. Dizzy twice.');
});

test('keeps both versions of an edited sentence whole', () => {
	const text = mergeTexts('Take 2.5 mg at night.', 'Take 5 mg at noon.');

	expect(text).toBe('Take 2.5 mg at night. Take 5 mg at noon.');
});

test('puts additions without final punctuation on separate lines', () => {
	expect(mergeTexts('Plan\n- rest', 'Plan\n- review')).toBe('Plan\n- rest\n- review');
});

test('keeps the paragraph break before an addition', () => {
	expect(mergeTexts('Stable.', 'Stable.\n\nReview in May.')).toBe('Stable.\n\nReview in May.');
});

test('returns the other text when one is empty', () => {
	expect(mergeTexts('', 'Stable.')).toBe('Stable.');
});

test('contains every sentence of any two texts', () => {
	const sentences = fc.array(fc.constantFrom('Stable.', 'No pain.', 'Pain!', 'Plan\n', '5 mg?'));

	fc.assert(
		fc.property(sentences, sentences, (first, second) => {
			const text = mergeTexts(first.join(' '), second.join(' '));
			return [...first, ...second].every((sentence) => text.includes(sentence.trim()));
		}),
	);
});
