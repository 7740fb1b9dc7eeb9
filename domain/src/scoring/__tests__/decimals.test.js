import { convertUnit } from '../convertUnit.js';
import { parseDecimal } from '../parseDecimal.js';
import { roundDecimal } from '../roundDecimal.js';

describe('roundDecimal', () => {
	test.each([
		[1.005, 2, 1.01],
		[-1.005, 2, -1.01],
		[1.0049999, 2, 1],
		[2.5, 0, 3],
		[-2.5, 0, -3],
		[100.35 - 100, 1, 0.4],
		[1e-7, 2, 0],
		[-0.04, 1, 0],
	])('rounds %d to %d decimal places as %d', (value, decimalPlaces, expected) => {
		expect(roundDecimal(value, decimalPlaces)).toBe(expected);
	});

	test('agrees with integer arithmetic on every thousandth below 100', () => {
		const thousandths = Array.from({ length: 100_000 }, (_value, index) => index);

		const mismatches = thousandths.filter(
			(count) => roundDecimal(count / 1000, 2) !== Math.floor((count + 5) / 10) / 100,
		);

		expect(mismatches).toEqual([]);
	});
});

describe('parseDecimal', () => {
	test.each([
		['37,8', 37.8],
		['37.8', 37.8],
		[' 0 ', 0],
		['-2', -2],
		['−2', -2],
		[',5', 0.5],
		['37.', 37],
	])('reads %j as %d', (text, expected) => {
		expect(parseDecimal(text)).toBe(expected);
	});

	test.each(['37abc', '', '-', '.', '1e3', '0x10', 'Infinity', '1,234.5', '1 000'])(
		'refuses %j',
		(text) => {
			expect(parseDecimal(text)).toBeNull();
		},
	);
});

describe('convertUnit', () => {
	const creatinine = {
		key: 'creatinine',
		unit: 'µmol/L',
		alternateUnits: [{ unit: 'mg/dL', factor: 88.4 }],
	};
	const temperature = {
		key: 'temperature',
		unit: '°C',
		alternateUnits: [{ unit: '°F', offset: -32, factor: 5 / 9 }],
	};

	test('multiplies a value in an alternate unit by its factor', () => {
		expect(convertUnit(creatinine, 0.7, 'mg/dL')).toBe(61.88);
	});

	test('adds the offset before applying the factor', () => {
		expect(convertUnit(temperature, 100.4, '°F')).toBe(38);
	});

	test("converts from the item's unit to an alternate unit", () => {
		expect(convertUnit(temperature, 37, '°C', '°F')).toBe(98.6);
	});

	test('throws for a unit that the item does not have', () => {
		expect(() => convertUnit(creatinine, 1, 'g')).toThrow('item creatinine has no unit g');
	});
});
