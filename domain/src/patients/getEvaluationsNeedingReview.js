import { compareByClinicalDate } from './clinicalOrder.js';

/**
 * Returns those of one patient's `evaluations` that are the latest of their score and side, are in
 * a high band or raised an alert, and are not yet reviewed. `getTemplate(templateId, version)`
 * resolves the family that the versions of a custom template share.
 */
export function getEvaluationsNeedingReview(evaluations, getTemplate) {
	function getFamilyId({ templateId, templateVersion }) {
		return getTemplate(templateId, templateVersion)?.familyId ?? templateId;
	}

	function isSuperseded(evaluation) {
		return evaluations.some(
			(other) =>
				other.side === evaluation.side &&
				compareByClinicalDate(other, evaluation) > 0 &&
				getFamilyId(other) === getFamilyId(evaluation),
		);
	}

	return evaluations.filter(
		(evaluation) => isFlagged(evaluation) && !evaluation.reviewedAt && !isSuperseded(evaluation),
	);
}

function isFlagged(evaluation) {
	return evaluation.bandPriority === 'high' || evaluation.alerts.length > 0;
}
