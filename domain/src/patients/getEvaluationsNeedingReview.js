import { getGroupKey } from '../evaluations/groupEvaluations.js';
import { compareByClinicalDate } from './clinicalOrder.js';

/**
 * Returns those of one patient's `evaluations` that are the latest of their score and side, are in
 * a high band or raised an alert, and are not yet reviewed. `getTemplate(templateId, version)`
 * resolves the family that the versions of a custom template share.
 */
export function getEvaluationsNeedingReview(evaluations, getTemplate) {
	function getScoreKey(evaluation) {
		return getGroupKey(evaluation, getTemplate(evaluation.templateId, evaluation.templateVersion));
	}

	function isSuperseded(evaluation) {
		const scoreKey = getScoreKey(evaluation);
		return evaluations.some(
			(other) => compareByClinicalDate(other, evaluation) > 0 && getScoreKey(other) === scoreKey,
		);
	}

	return evaluations.filter(
		(evaluation) => isFlagged(evaluation) && !evaluation.reviewedAt && !isSuperseded(evaluation),
	);
}

export function isFlagged(evaluation) {
	return evaluation.bandPriority === 'high' || evaluation.alerts.length > 0;
}
