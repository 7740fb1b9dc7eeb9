import sum from 'lodash/sum.js';
import { evaluateExpression } from './evaluateExpression.js';
import { isAnswered, readAnswer } from './readAnswer.js';
import { roundDecimal } from './roundDecimal.js';
import { hasTotal, listSubscales, listSummedItems, MAX_DECIMAL_PLACES } from './scales.js';

export const TOTAL_KEY = 'total';

function roundScore(value, decimalPlaces = MAX_DECIMAL_PLACES) {
	if (value === null) return null;
	const score = roundDecimal(value, decimalPlaces);
	return Number.isFinite(score) ? score : NaN;
}

/** Ticking nothing in an optional checklist is an answer, unlike skipping another type of item. */
function isEmptyChecklist({ key, type, required }, answers) {
	return type === 'multi' && !required && !isAnswered(answers[key]);
}

/** A plain sum is provisional while answers are missing, whereas a formula has no value. */
function computeTotal(template, answers, scope) {
	if (!hasTotal(template)) return null;
	if (template.formula) return evaluateExpression(template.formula, scope);
	const items = listSummedItems(template);
	const values = items
		.map((item) => readAnswer(item, answers))
		.filter(({ value, errorCode }) => value !== null && errorCode !== 'required')
		.map(({ value }) => value);
	const hasAnswer = values.length > 0 || items.some((item) => isEmptyChecklist(item, answers));
	return hasAnswer ? sum(values) : null;
}

/**
 * Returns a Map from the key of each item, variable and subscale, and from TOTAL_KEY, to its
 * value as `evaluateExpression` defines it. Formulas read unrounded values. The returned scores
 * are rounded, so that alerts and band conditions agree with the displayed score.
 */
export function buildScope(template, answers) {
	const scope = new Map(template.items.map((item) => [item.key, readAnswer(item, answers).value]));
	const subscales = listSubscales(template);
	for (const { key, formula } of [...(template.variables ?? []), ...subscales]) {
		scope.set(key, evaluateExpression(formula, scope));
	}
	scope.set(TOTAL_KEY, roundScore(computeTotal(template, answers, scope), template.decimalPlaces));
	for (const { key, decimalPlaces } of subscales) {
		scope.set(key, roundScore(scope.get(key), decimalPlaces));
	}
	return scope;
}
