import { findBandProblems } from '../findBandProblems.js';
import { buildBand, buildChoiceItem, buildSubscale, buildTemplate } from './templateFactories.js';

test.each([
	['no bands', []],
	['adjacent bands in any order', [buildBand(3, 6), buildBand(0, 2)]],
	['open-ended bands', [buildBand(null, 2), buildBand(3, null)]],
])('finds no problem in %s', (_description, bands) => {
	expect(findBandProblems(buildTemplate({ bands }))).toEqual([]);
});

test.each([
	['gap', 0, 1, [buildBand(2, 6)]],
	['gap', 3, 3, [buildBand(0, 2), buildBand(4, 6)]],
	['gap', 6, 6, [buildBand(0, 5)]],
	['overlap', 3, 3, [buildBand(0, 3), buildBand(3, 6)]],
	['overlap', 2, 4, [buildBand(0, 6), buildBand(2, 4)]],
	['unreachable', 7, null, [buildBand(0, 6), buildBand(7, null)]],
])('reports %s from %p to %p in a range of 0 to 6', (code, from, to, bands) => {
	expect(findBandProblems(buildTemplate({ bands }))).toEqual([
		{ code, from, to, subscaleKey: null, condition: null },
	]);
});

test.each([
	[1, []],
	[2, [{ code: 'gap', from: 18.41, to: 18.49 }]],
])('checks bands at a rounding step of %d decimal places', (decimalPlaces, expected) => {
	const bands = [buildBand(null, 18.4), buildBand(18.5, null)];

	expect(
		findBandProblems(buildTemplate({ formula: 'q1 / q2', decimalPlaces, bands })),
	).toMatchObject(expected);
});

test('finds a gap between whole-number bands when points are fractional', () => {
	const template = buildTemplate({
		items: [buildChoiceItem('q1', [0, 0.5, 1])],
		bands: [buildBand(0, 0), buildBand(1, 1)],
	});

	expect(findBandProblems(template)).toMatchObject([{ code: 'gap', from: 0.1, to: 0.9 }]);
});

test('requires open-ended bands when the range is unknown', () => {
	const template = buildTemplate({
		formula: 'q1 / q2',
		decimalPlaces: 0,
		bands: [buildBand(null, 5)],
	});

	expect(findBandProblems(template)).toMatchObject([{ code: 'gap', from: 6, to: null }]);
});

test('checks each condition together with the unconditional bands', () => {
	const bands = [
		buildBand(0, 2),
		buildBand(3, 6, { condition: 'q1 == 0' }),
		buildBand(4, 6, { condition: 'q1 > 0' }),
	];

	expect(findBandProblems(buildTemplate({ bands }))).toMatchObject([
		{ code: 'gap', from: 3, to: 3, condition: 'q1 > 0' },
	]);
});

test('names the subscale that has the problem', () => {
	const subscales = [buildSubscale('first', 'q1', { bands: [buildBand(0, 2)] })];

	expect(findBandProblems(buildTemplate({ subscales }))).toMatchObject([
		{ code: 'gap', subscaleKey: 'first' },
	]);
});
