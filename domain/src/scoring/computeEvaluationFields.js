import { scoreEvaluation } from './scoreEvaluation.js';

const PRIORITIES_WORST_FIRST = ['high', 'low', 'none'];

/**
 * Returns the fields that an evaluation stores beside `answers`. `bandPriority` is the worst
 * priority of the total and the subscales, or null if none of them has a band.
 * Callers check `scoreEvaluation(template, answers).errors` first.
 */
export function computeEvaluationFields(template, answers) {
	const { total, band, subscales, alerts } = scoreEvaluation(template, answers);
	const priorities = [band?.priority, ...subscales.map((subscale) => subscale.band?.priority)];
	return {
		total,
		bandLabel: band?.label ?? null,
		bandPriority: PRIORITIES_WORST_FIRST.find((priority) => priorities.includes(priority)) ?? null,
		alerts,
	};
}
