import { buildScope, TOTAL_KEY } from './buildScope.js';
import { isConditionMet } from './evaluateExpression.js';
import { findBand } from './findBand.js';
import { filterBands } from './getApplicableBands.js';
import { readAnswer } from './readAnswer.js';
import { listSubscales } from './scales.js';

function findAnswerErrors(template, answers) {
	const itemKeys = new Set(template.items.map((item) => item.key));
	const itemErrors = template.items
		.map((item) => ({ itemKey: item.key, code: readAnswer(item, answers).errorCode }))
		.filter(({ code }) => code !== null);
	const unknownItemErrors = Object.keys(answers)
		.filter((key) => !itemKeys.has(key))
		.map((itemKey) => ({ itemKey, code: 'unknown_item' }));
	return [...itemErrors, ...unknownItemErrors];
}

/** A subscale may be empty because its items are optional, but a formula's total may not. */
function findResultErrors(template, scope) {
	const scoreKeys = [TOTAL_KEY, ...listSubscales(template).map(({ key }) => key)];
	const hasNonFiniteScore = scoreKeys.some((key) => Number.isNaN(scope.get(key)));
	const hasEmptyTotal = Boolean(template.formula) && scope.get(TOTAL_KEY) === null;
	return hasNonFiniteScore || hasEmptyTotal ? [{ itemKey: null, code: 'not_computable' }] : [];
}

function getScore(key, bands, scope) {
	const total = scope.get(key);
	if (!Number.isFinite(total)) return { total: null, band: null };
	return { total, band: findBand(filterBands(bands, scope), total) ?? null };
}

/**
 * Scores `answers` (item key to answer) against `template`. The result is provisional, and must
 * not be saved, while `errors` is not empty. `total` is null if the template has none or it
 * cannot be computed yet.
 */
export function scoreEvaluation(template, answers) {
	const scope = buildScope(template, answers);
	const answerErrors = findAnswerErrors(template, answers);
	return {
		...getScore(TOTAL_KEY, template.bands, scope),
		subscales: listSubscales(template).map(({ key, label, bands }) => ({
			key,
			label,
			...getScore(key, bands, scope),
		})),
		alerts: (template.alerts ?? [])
			.filter((alert) => isConditionMet(alert.condition, scope))
			.map((alert) => alert.label),
		errors: answerErrors.length > 0 ? answerErrors : findResultErrors(template, scope),
	};
}
