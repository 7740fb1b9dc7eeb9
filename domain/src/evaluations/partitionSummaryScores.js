import { getEvaluationsNeedingReview, isFlagged } from '../patients/getEvaluationsNeedingReview.js';

const LEADING_SCORE_COUNT = 2;

function isLeading({ group }, index) {
	return index < LEADING_SCORE_COUNT || isFlagged(group.evaluations.at(-1));
}

/**
 * Splits the result of `groupEvaluations` into `{ leadingScores, otherScores }`, each a list of
 * `{ group, needsReview }`. The first two groups lead, and so does any whose latest evaluation is
 * in a high band or has an alert.
 */
export function partitionSummaryScores(groups, getTemplate) {
	const scores = groups.map((group) => ({
		group,
		needsReview: getEvaluationsNeedingReview(group.evaluations, getTemplate).length > 0,
	}));
	return {
		leadingScores: scores.filter(isLeading),
		otherScores: scores.filter((score, index) => !isLeading(score, index)),
	};
}
