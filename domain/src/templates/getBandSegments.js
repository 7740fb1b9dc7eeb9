import clamp from 'lodash/clamp.js';
import { getDecimalPlaces } from '../scoring/findBandProblems.js';
import { getScoreRange } from '../scoring/getScoreRange.js';
import { getScale } from '../scoring/scales.js';

/**
 * Returns `[{ start, end, priority }]`, the part of the reachable range (0 to 1) that each band
 * covers. It is empty for an unbounded range, and for conditional bands, which share totals.
 */
export function getBandSegments(template) {
	const range = getScoreRange(template);
	if (!range || template.bands.some((band) => band.condition)) return [];
	const step = 10 ** -getDecimalPlaces(template, getScale(template));
	const getPosition = (total) => clamp((total - range.min) / (range.max + step - range.min), 0, 1);
	return template.bands
		.map(({ from, to, priority }) => ({
			start: getPosition(from ?? range.min),
			end: getPosition((to ?? range.max) + step),
			priority,
		}))
		.filter(({ start, end }) => start < end);
}
