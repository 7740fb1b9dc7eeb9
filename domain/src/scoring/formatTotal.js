import { formatDecimal } from './formatAnswer.js';
import { getScoreRange } from './getScoreRange.js';
import { getScale } from './scales.js';

/** Returns `total` with the `decimalPlaces` of a template or subscale, such as "22.0". */
export function formatTotal({ decimalPlaces }, total) {
	return Number.isInteger(decimalPlaces) ? total.toFixed(decimalPlaces) : formatDecimal(total);
}

/** Returns the text that follows a total: its unit, otherwise its maximum ("/ 27"), otherwise null. */
export function formatTotalSuffix(template, subscaleKey) {
	const { unit } = getScale(template, subscaleKey);
	if (unit) return unit;
	const range = getScoreRange(template, subscaleKey);
	return range && `/ ${range.max}`;
}
