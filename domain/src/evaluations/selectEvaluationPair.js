/**
 * Returns `[earlier, later]` out of two or more `evaluations`, oldest first. If only one of
 * `selectedIds` exists, it is paired with the evaluation before it, or after it if it is the first.
 */
export function selectEvaluationPair(evaluations, selectedIds) {
	const selectedEvaluations = evaluations.filter(({ id }) => selectedIds.includes(id));
	if (selectedEvaluations.length === 2) return selectedEvaluations;

	const laterIndex = Math.max(1, evaluations.indexOf(selectedEvaluations[0]));
	return [evaluations[laterIndex - 1], evaluations[laterIndex]];
}
