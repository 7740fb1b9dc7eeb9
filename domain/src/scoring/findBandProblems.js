import { getScoreLimits } from './getScoreRange.js';
import { removeFloatError, roundDecimal } from './roundDecimal.js';
import { listScales, listSummedItems, MAX_DECIMAL_PLACES } from './scales.js';

function countDecimalPlaces(value) {
	return String(roundDecimal(value, MAX_DECIMAL_PLACES)).split('.')[1]?.length ?? 0;
}

function getItemDecimalPlaces(item) {
	if (item.type === 'number') return item.isInteger ? 0 : MAX_DECIMAL_PLACES;
	return Math.max(0, ...item.options.map(({ points }) => countDecimalPlaces(points ?? 0)));
}

/** Returns the number of decimal places that a score of `scale` can have. */
export function getDecimalPlaces(template, scale) {
	if (scale.decimalPlaces !== undefined) return scale.decimalPlaces;
	if (scale.formula) return MAX_DECIMAL_PLACES;
	return Math.max(...listSummedItems(template).map(getItemDecimalPlaces));
}

/** Limits are integers, in rounding steps. `intervals` lie within `range`, sorted by `from`. */
function findIntervalProblems(intervals, range) {
	const problems = [];
	let firstUncovered = range.from;
	for (const { from, to } of intervals) {
		if (from > firstUncovered) {
			problems.push({ code: 'gap', from: firstUncovered, to: from - 1 });
		} else if (from < firstUncovered) {
			problems.push({ code: 'overlap', from, to: Math.min(to, firstUncovered - 1) });
		}
		firstUncovered = Math.max(firstUncovered, to + 1);
	}
	if (firstUncovered !== Infinity && firstUncovered <= range.to) {
		problems.push({ code: 'gap', from: firstUncovered, to: range.to });
	}
	return problems;
}

function findCoverageProblems(bands, { min, max }, decimalPlaces) {
	const stepsPerUnit = 10 ** decimalPlaces;
	const convertToSteps = ({ from, to }) => ({
		from: Math.ceil(removeFloatError(Math.max(from ?? min, min) * stepsPerUnit)),
		to: Math.floor(removeFloatError(Math.min(to ?? max, max) * stepsPerUnit)),
	});
	const convertToLimit = (stepCount) =>
		Number.isFinite(stepCount) ? stepCount / stepsPerUnit : null;

	const intervals = bands
		.map(convertToSteps)
		.filter(({ from, to }) => from <= to)
		.sort((first, second) => first.from - second.from);
	return findIntervalProblems(intervals, convertToSteps({ from: min, to: max })).map(
		({ code, from, to }) => ({
			code,
			from: convertToLimit(from),
			to: convertToLimit(to),
		}),
	);
}

function findUnreachableBands(bands, { min, max }) {
	return bands
		.filter(({ from, to }) => (from ?? min) > max || (to ?? max) < min)
		.map(({ from, to }) => ({ code: 'unreachable', from, to }));
}

function findScaleProblems(template, scale) {
	const limits = getScoreLimits(template, scale.key);
	const decimalPlaces = getDecimalPlaces(template, scale);
	const conditions = new Set(scale.bands.map((band) => band.condition).filter(Boolean));
	return (conditions.size > 0 ? [...conditions] : [null]).flatMap((condition) => {
		const bands = scale.bands.filter((band) => !band.condition || band.condition === condition);
		return [
			...findCoverageProblems(bands, limits, decimalPlaces),
			...findUnreachableBands(bands, limits),
		].map((problem) => ({ ...problem, subscaleKey: scale.key, condition }));
	});
}

/**
 * Returns `[{ code, from, to, subscaleKey, condition }]` for the scores that are in no band ('gap')
 * or in two ('overlap'), and for each band outside the score's range ('unreachable').
 * The bands of one condition are checked together with the unconditional ones.
 * Limits are inclusive, and null where open-ended. A scale without bands has no problems.
 */
export function findBandProblems(template) {
	return listScales(template)
		.filter((scale) => scale.bands.length > 0)
		.flatMap((scale) => findScaleProblems(template, scale));
}
