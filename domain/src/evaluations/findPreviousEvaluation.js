import { compareByClinicalDate, findLatestRecord } from '../patients/clinicalOrder.js';
import { getGroupKey } from './groupEvaluations.js';

/**
 * Returns the latest of one patient's `evaluations` that precedes `evaluation` and has its template
 * version, side and site, or null. Another version may have other points, so it is not comparable.
 */
export function findPreviousEvaluation(evaluations, evaluation) {
	const isComparable = (other) =>
		other.id !== evaluation.id &&
		other.templateVersion === evaluation.templateVersion &&
		getGroupKey(other) === getGroupKey(evaluation);
	return findLatestRecord(
		evaluations
			.filter(isComparable)
			.filter((other) => compareByClinicalDate(other, evaluation) < 0),
	);
}
