import { removeFloatError } from './roundDecimal.js';

function getConversion(item, unit) {
	if (unit === item.unit) return { factor: 1, offset: 0 };
	const alternateUnit = item.alternateUnits?.find((candidate) => candidate.unit === unit);
	if (!alternateUnit) throw new Error(`item ${item.key} has no unit ${unit}`);
	return { offset: 0, ...alternateUnit };
}

/**
 * Converts `value` between two units of a number `item`.
 * A value in `item.unit` equals (value in an alternate unit + offset) * factor.
 */
export function convertUnit(item, value, fromUnit, toUnit = item.unit) {
	const source = getConversion(item, fromUnit);
	const target = getConversion(item, toUnit);
	const baseValue = (value + source.offset) * source.factor;
	return removeFloatError(baseValue / target.factor - target.offset);
}
