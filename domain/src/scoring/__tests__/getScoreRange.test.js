import { getScoreRange } from '../getScoreRange.js';
import {
	buildChoiceItem,
	buildNumberItem,
	buildSubscale,
	buildTemplate,
} from './templateFactories.js';

test.each([
	['a required choice', buildChoiceItem('q2', [1, 4]), { min: 2, max: 6 }],
	['an optional choice', buildChoiceItem('q2', [1, 4], { required: false }), { min: 1, max: 6 }],
	['a not-applicable option', buildChoiceItem('q2', [1, 4, null]), { min: 1, max: 6 }],
	['a multi item', buildChoiceItem('q2', [-1, -2, 3, 4], { type: 'multi' }), { min: -2, max: 9 }],
	['a bounded number', buildNumberItem('q2'), { min: 1, max: 102 }],
	['an unbounded number', buildNumberItem('q2', { max: null }), null],
])('derives the range of a sum with %s', (_description, item, expected) => {
	const template = buildTemplate({ items: [buildChoiceItem('q1', [1, 2]), item] });

	expect(getScoreRange(template)).toEqual(expected);
});

test.each([
	['2 * sum(q1, q2)', { min: 0, max: 12 }],
	['(mean(q1, q2) + 1) * 25', { min: 25, max: 100 }],
	['10 - q1 / 2', { min: 8.5, max: 10 }],
])('derives the range of %s', (formula, expected) => {
	expect(getScoreRange(buildTemplate({ formula }))).toEqual(expected);
});

test.each(['q1 / q2', 'q1 - q1', 'ln(q1)', 'q1 ? 1 : 2'])('derives no range for %s', (formula) => {
	expect(getScoreRange(buildTemplate({ formula }))).toBeNull();
});

test('returns a declared range', () => {
	const range = { min: 1, max: 2 };

	expect(getScoreRange(buildTemplate({ formula: 'q1 ? 1 : 2', range }))).toEqual(range);
});

test('returns the range of a subscale', () => {
	const template = buildTemplate({ subscales: [buildSubscale('first', 'q1 * 5')] });

	expect(getScoreRange(template, 'first')).toEqual({ min: 0, max: 15 });
});

test('returns null for a template without a total', () => {
	expect(getScoreRange(buildTemplate({ hasTotal: false }))).toBeNull();
});
