import {
	buildBand,
	buildChoiceItem,
	buildNumberItem,
	buildSubscale,
	buildTemplate,
	buildTextItem,
} from '../../scoring/__tests__/templateFactories.js';
import { getLiveResult } from '../getLiveResult.js';

const bands = [buildBand(0, 3), buildBand(4, 6)];
const choiceItem = buildChoiceItem('q1', [0, 1, 2, 3]);

test('a partial sum has a provisional total and band', () => {
	const result = getLiveResult(buildTemplate({ bands }), { q1: 2 });

	expect(result).toMatchObject({ isComplete: false, scores: [{ total: 2, band: bands[0] }] });
});

test('a partial sum has no band where higher is better', () => {
	const template = buildTemplate({ bands, scoreDirection: 'higherIsBetter' });

	expect(getLiveResult(template, { q1: 3 }).scores).toMatchObject([{ total: 3, band: null }]);
});

test('a complete sum has its band where higher is better', () => {
	const template = buildTemplate({ bands, scoreDirection: 'higherIsBetter' });

	const result = getLiveResult(template, { q1: 3, q2: 3 });

	expect(result).toMatchObject({ isComplete: true, scores: [{ total: 6, band: bands[1] }] });
});

test('a formula has no total or band while an input is missing, even if it can be computed', () => {
	const template = buildTemplate({ bands, formula: 'q1 > 0 ? 1 : q2' });

	expect(getLiveResult(template, { q1: 2 }).scores).toMatchObject([{ total: null, band: null }]);
});

test('an invalid answer to an unscored item hides the result', () => {
	const ageItem = buildNumberItem('age', { min: 18, isScored: false });
	const template = buildTemplate({ bands, items: [choiceItem, ageItem] });

	const { scores } = getLiveResult(template, { q1: 2, age: 9 });

	expect(scores).toMatchObject([{ total: null, band: null }]);
});

test('a subscale has a total as soon as its own items are answered', () => {
	const subscales = [buildSubscale('first', 'q1 * 2'), buildSubscale('second', 'q2 * 2')];

	const { scores } = getLiveResult(buildTemplate({ hasTotal: false, subscales }), { q1: 2 });

	expect(scores.map(({ total }) => total)).toEqual([4, null]);
});

test('progress counts only the required items that have a valid answer', () => {
	const template = buildTemplate({
		items: [choiceItem, buildNumberItem('count'), buildTextItem('comment')],
	});

	const result = getLiveResult(template, { q1: 0, count: 500, comment: 'Tired' });

	expect(result).toMatchObject({ answeredCount: 1, itemCount: 2 });
});

test('progress counts every item when none is required', () => {
	const template = buildTemplate({ items: [buildTextItem('first'), buildTextItem('second')] });

	const result = getLiveResult(template, { first: 'Tired' });

	expect(result).toMatchObject({ answeredCount: 1, itemCount: 2 });
});

test('a text answer of more than 10,000 characters is an error', () => {
	const template = buildTemplate({ items: [buildTextItem('comment')] });

	const { errors } = getLiveResult(template, { comment: 'a'.repeat(10_001) });

	expect(errors).toEqual([{ itemKey: 'comment', code: 'too_long' }]);
});
