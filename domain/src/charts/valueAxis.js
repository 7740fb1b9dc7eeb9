import { removeFloatError } from '../scoring/roundDecimal.js';

const TARGET_INTERVAL_COUNT = 5;
const PADDING_SHARE = 0.2;
// Keeps 70.0 kg to 70.1 kg from looking like a steep rise, and gives a flat series a height.
const MIN_PADDING_SHARE_OF_VALUE = 0.02;

/** Returns 1, 2 or 5 times a power of ten, so that `span` has at most TARGET_INTERVAL_COUNT steps. */
function getTickStep(span) {
	const minStep = span / TARGET_INTERVAL_COUNT;
	const magnitude = 10 ** Math.floor(Math.log10(minStep));
	return (
		[1, 2, 5].map((factor) => factor * magnitude).find((step) => step >= minStep) ?? 10 * magnitude
	);
}

/** Returns the band limits directly below and above the values, where there are any. */
function getNearestCutOffs(minValue, maxValue, intervals) {
	const cutOffs = intervals.slice(1).map((interval) => interval.start);
	const below = cutOffs.filter((cutOff) => cutOff <= minValue).slice(-1);
	const above = cutOffs.filter((cutOff) => cutOff > maxValue).slice(0, 1);
	return [...below, ...above];
}

/**
 * Returns `[min, max]` of the value axis: the whole range of a bounded score, otherwise the values
 * and their nearest cut-offs with some padding.
 */
export function getValueDomain({ points, range }, intervals) {
	const values = points.map((point) => point.value);
	const minValue = Math.min(...values);
	const maxValue = Math.max(...values);
	if (range && range.min < range.max) {
		// A point of an older template version can lie outside the current range.
		return [Math.min(range.min, minValue), Math.max(range.max, maxValue)];
	}

	const cutOffs = getNearestCutOffs(minValue, maxValue, intervals);
	const low = Math.min(minValue, ...cutOffs);
	const high = Math.max(maxValue, ...cutOffs);
	const padding =
		Math.max((high - low) * PADDING_SHARE, Math.abs(high) * MIN_PADDING_SHARE_OF_VALUE) || 1;
	return [low >= 0 ? Math.max(0, low - padding) : low - padding, high + padding];
}

/** Returns the values that get a grid line: the visible band limits, or round numbers without any. */
export function getTickValues([min, max], intervals) {
	const bandLimits = new Set(intervals.flatMap(({ start, end }) => [start, end]));
	const visibleLimits = [...bandLimits].filter((limit) => limit >= min && limit <= max);
	if (visibleLimits.length > 0) return visibleLimits;

	const step = getTickStep(max - min);
	const firstIndex = Math.ceil(min / step);
	const tickCount = Math.floor(max / step) - firstIndex + 1;
	return Array.from({ length: tickCount }, (_, index) =>
		removeFloatError((firstIndex + index) * step),
	);
}
