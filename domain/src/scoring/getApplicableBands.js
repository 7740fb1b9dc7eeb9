import { buildScope } from './buildScope.js';
import { isConditionMet } from './evaluateExpression.js';
import { getScale } from './scales.js';

export function filterBands(bands, scope) {
	return bands.filter((band) => !band.condition || isConditionMet(band.condition, scope));
}

/** Returns the bands of the total, or of `subscaleKey`, whose condition holds for `answers`. */
export function getApplicableBands(template, answers, subscaleKey) {
	return filterBands(getScale(template, subscaleKey).bands, buildScope(template, answers));
}
