import { buildNumberItem, buildTemplate } from '../../scoring/__tests__/templateFactories.js';
import { getInputLimits, readInput, readInputs } from '../answerInputs.js';

const creatinine = buildNumberItem('creatinine', {
	min: 15,
	max: 3000,
	unit: 'µmol/L',
	alternateUnits: [{ unit: 'mg/dL', factor: 88.4 }],
});

test.each([
	[{ text: '37,8', unit: 'µmol/L' }, 37.8],
	[{ text: '1.2', unit: 'mg/dL' }, 106.08],
	[{ text: '37abc', unit: 'µmol/L' }, '37abc'],
	[106.080001, 106.080001],
])('reads the input %j as %j', (input, expected) => {
	expect(readInput(creatinine, input)).toBe(expected);
});

test('reads a typed number for an item without a unit', () => {
	expect(readInput(buildNumberItem('count'), { text: '4' })).toBe(4);
});

test('keeps the first option and omits a cleared choice', () => {
	expect(readInputs(buildTemplate(), { q1: 0, q2: null })).toStrictEqual({ q1: 0 });
});

test('omits a number whose text was deleted', () => {
	const template = buildTemplate({ items: [creatinine] });

	expect(readInputs(template, { creatinine: { text: ' ', unit: 'mg/dL' } })).toStrictEqual({});
});

test('rounds converted limits inwards', () => {
	expect(getInputLimits(creatinine, 'mg/dL')).toEqual({ min: 0.17, max: 33.93 });
});

test('leaves an absent limit null in an alternate unit', () => {
	expect(getInputLimits({ ...creatinine, max: undefined }, 'mg/dL').max).toBeNull();
});
