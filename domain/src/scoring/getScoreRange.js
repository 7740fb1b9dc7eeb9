import sum from 'lodash/sum.js';
import { parseExpression } from './parseExpression.js';
import { roundDecimal } from './roundDecimal.js';
import { getScale, hasTotal, listSummedItems, MAX_DECIMAL_PLACES } from './scales.js';

// An interval is `{ min, max, isSkippable? }`. NaN limits propagate through the arithmetic.
const UNKNOWN_INTERVAL = { min: NaN, max: NaN };

function createInterval(values) {
	return { min: Math.min(...values), max: Math.max(...values) };
}

/** Returns the sums of the selections that can be extreme: one option, all negative, all positive. */
function listSelectionSums(points) {
	const selections = [points.filter((value) => value < 0), points.filter((value) => value > 0)];
	return [...points, ...selections.filter((selection) => selection.length > 0).map(sum)];
}

function getItemInterval(item) {
	if (item.type === 'number') {
		return { min: item.min ?? -Infinity, max: item.max ?? Infinity, isSkippable: !item.required };
	}
	const points = item.options.map((option) => option.points).filter((value) => value !== null);
	return {
		...createInterval(item.type === 'multi' ? listSelectionSums(points) : points),
		isSkippable: !item.required || points.length < item.options.length,
	};
}

function sumIntervals(intervals) {
	return {
		min: sum(intervals.map(({ min, isSkippable }) => (isSkippable ? Math.min(min, 0) : min))),
		max: sum(intervals.map(({ max, isSkippable }) => (isSkippable ? Math.max(max, 0) : max))),
	};
}

function averageIntervals(intervals) {
	if (intervals.some(({ isSkippable }) => isSkippable)) {
		return createInterval(intervals.flatMap(({ min, max }) => [min, max]));
	}
	const { min, max } = sumIntervals(intervals);
	return { min: min / intervals.length, max: max / intervals.length };
}

function combineIntervals(operator, left, right) {
	if (operator === '+') return { min: left.min + right.min, max: left.max + right.max };
	if (operator === '-') return { min: left.min - right.max, max: left.max - right.min };
	if (operator === '*') {
		return createInterval(
			[left.min, left.max].flatMap((limit) => [limit * right.min, limit * right.max]),
		);
	}
	if (operator === '/' && right.min === right.max) {
		return createInterval([left.min / right.min, left.max / right.min]);
	}
	return UNKNOWN_INTERVAL;
}

function getNodeInterval(node, items) {
	switch (node.type) {
		case 'Literal':
			return createInterval([node.value]);
		case 'Identifier': {
			const item = items.find(({ key }) => key === node.name);
			return item ? getItemInterval(item) : UNKNOWN_INTERVAL;
		}
		case 'BinaryExpression':
			return combineIntervals(
				node.operator,
				getNodeInterval(node.left, items),
				getNodeInterval(node.right, items),
			);
		case 'CallExpression': {
			const intervals = node.arguments.map((argument) => getNodeInterval(argument, items));
			if (node.callee.name === 'sum') return sumIntervals(intervals);
			return node.callee.name === 'mean' ? averageIntervals(intervals) : UNKNOWN_INTERVAL;
		}
		default:
			return UNKNOWN_INTERVAL;
	}
}

function deriveInterval(template, scale) {
	if (!scale.formula) {
		return hasTotal(template)
			? sumIntervals(listSummedItems(template).map(getItemInterval))
			: UNKNOWN_INTERVAL;
	}
	const { tree, keys } = parseExpression(scale.formula);
	// Interval arithmetic overestimates the range when a key occurs twice.
	return new Set(keys).size === keys.length
		? getNodeInterval(tree, template.items)
		: UNKNOWN_INTERVAL;
}

/** Like `getScoreRange`, but a limit that is unknown or unbounded is -Infinity or Infinity. */
export function getScoreLimits(template, subscaleKey) {
	const scale = getScale(template, subscaleKey);
	const { min, max } = scale.range ?? deriveInterval(template, scale);
	const decimalPlaces = scale.decimalPlaces ?? MAX_DECIMAL_PLACES;
	return {
		min: Number.isFinite(min) ? roundDecimal(min, decimalPlaces) : -Infinity,
		max: Number.isFinite(max) ? roundDecimal(max, decimalPlaces) : Infinity,
	};
}

/**
 * Returns `{ min, max }` of the total or of `subscaleKey`: the declared `range`, or else the one
 * derived from the items. Returns null if either limit is unknown or unbounded.
 */
export function getScoreRange(template, subscaleKey) {
	const limits = getScoreLimits(template, subscaleKey);
	return Number.isFinite(limits.min) && Number.isFinite(limits.max) ? limits : null;
}
