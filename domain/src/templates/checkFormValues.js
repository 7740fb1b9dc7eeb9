import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import { BAND_PRIORITIES, isAscending } from '../schemas/templateParts.js';
import { TOTAL_KEY } from '../scoring/buildScope.js';
import { findBandProblems } from '../scoring/findBandProblems.js';
import { getScoreLimits, getScoreRange } from '../scoring/getScoreRange.js';
import { hasTotal, listSummedItems } from '../scoring/scales.js';
import { buildDefinition, sortBands } from './buildDefinition.js';
import { getReferencedKeys } from './calculation.js';

function hasOutdatedCutOffs(definition, values) {
	const { range, cutOffs } = values.original;
	if (isEqual(getScoreRange(definition), range)) return false;
	const newCutOffs = definition.bands.map(({ from }) => from);
	// Adding or deleting a band at one end moves none of the other cut-offs.
	const keptCount = intersection(cutOffs, newCutOffs).length;
	const hasSameCutOffs =
		keptCount > 0 && [cutOffs, newCutOffs].some((limits) => new Set(limits).size === keptCount);
	return hasSameCutOffs || getReferencedKeys(values).has(TOTAL_KEY);
}

/** An empty multiple choice is an answer in itself, unlike a skipped item of another type. */
function hasSkippablePoints(definition) {
	const isSkippable = ({ type, required, options = [] }) =>
		type !== 'multi' && (!required || options.some(({ points }) => points === null));
	const isBandedSum = !definition.formula && definition.bands.length > 0;
	return isBandedSum && listSummedItems(definition).some(isSkippable);
}

function hasReversedDirection({ bands, scoreDirection }) {
	if (bands.some((band) => band.condition)) return false;
	const ranks = sortBands(bands).map(({ priority }) => BAND_PRIORITIES.indexOf(priority));
	if (scoreDirection === 'higherIsWorse') return ranks[0] > ranks.at(-1);
	return scoreDirection === 'higherIsBetter' && ranks[0] < ranks.at(-1);
}

function listWarnings(definition, values) {
	return [
		hasOutdatedCutOffs(definition, values) && 'outdatedCutOffs',
		hasSkippablePoints(definition) && 'skippablePoints',
		hasReversedDirection(definition) && 'reversedDirection',
	].filter(Boolean);
}

/**
 * Checks the form `values` with the `schema` of `createTemplateFormSchema`.
 *
 * - `getErrorCode(path)` gives the first error at or below a path such as 'items.2'.
 * - `limits` are those of the total, or null without a total or while an item is invalid.
 * - `bandProblems` prevent publishing, and `warnings` need a confirmation.
 */
export function checkFormValues(values, schema) {
	const definition = buildDefinition(values);
	const errors = (schema.safeParse(values).error?.issues ?? []).map(({ path, message }) => ({
		prefix: `${path.join('.')}.`,
		code: message,
	}));
	const getErrorCode = (path) => errors.find(({ prefix }) => prefix.startsWith(`${path}.`))?.code;
	const hasLimits = !getErrorCode('items') && hasTotal(definition);
	const canCheckBands =
		hasLimits && definition.bands.every(({ from, to }) => isAscending(from, to));

	return {
		definition,
		getErrorCode,
		limits: hasLimits ? getScoreLimits(definition) : null,
		bandProblems: canCheckBands ? findBandProblems(definition) : [],
		warnings: canCheckBands ? listWarnings(definition, values) : [],
	};
}
