import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import { convertUnit } from '../scoring/convertUnit.js';
import { parseDecimal } from '../scoring/parseDecimal.js';
import { isAnswered } from '../scoring/readAnswer.js';

// An input is what a form holds for one item: an answer, or `{ text, unit }` for a typed number.

export function isTypedNumber(input) {
	return typeof input?.text === 'string';
}

/** Returns the answer of `input`. Text that is not a number stays text, which scoring rejects. */
export function readInput(item, input) {
	if (!isTypedNumber(input)) return input;
	const value = parseDecimal(input.text);
	return value === null ? input.text : convertUnit(item, value, input.unit);
}

/** Returns the answers of `inputs` (item key to input), without the unanswered items. */
export function readInputs(template, inputs) {
	const entries = template.items.map((item) => [item.key, readInput(item, inputs[item.key])]);
	return Object.fromEntries(entries.filter(([, answer]) => isAnswered(answer)));
}

/** Returns the units in which a number `item` can be typed, its own first. */
export function listInputUnits(item) {
	return [item.unit, ...(item.alternateUnits ?? []).map(({ unit }) => unit)];
}

/** Returns `{ min, max }` of `item` in `unit`. A converted limit is rounded inwards, so it is valid. */
export function getInputLimits(item, unit) {
	const { min = null, max = null } = item;
	if (unit === item.unit) return { min, max };
	return {
		min: min === null ? null : ceil(convertUnit(item, min, item.unit, unit), 2),
		max: max === null ? null : floor(convertUnit(item, max, item.unit, unit), 2),
	};
}
