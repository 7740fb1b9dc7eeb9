import { compareByClinicalDate, findLatestRecord } from '../patients/clinicalOrder.js';

/**
 * Returns the latest of one patient's `evaluations` that precedes `evaluation` and has its template
 * version and side, or null. Another version may have other points, so it is not comparable.
 */
export function findPreviousEvaluation(evaluations, evaluation) {
	const isComparable = ({ templateId, templateVersion, side }) =>
		templateId === evaluation.templateId &&
		templateVersion === evaluation.templateVersion &&
		side === evaluation.side;
	return findLatestRecord(
		evaluations
			.filter(isComparable)
			.filter((other) => compareByClinicalDate(other, evaluation) < 0),
	);
}
