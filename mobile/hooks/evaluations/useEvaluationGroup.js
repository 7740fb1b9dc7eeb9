import { useEvaluationGroups } from '@/hooks/evaluations/useEvaluationGroups';
import { useRecord } from '@/hooks/records/useRecord';

/** Returns the group of `groupEvaluations` that contains `evaluationId`, or undefined. */
export function useEvaluationGroup(evaluationId) {
	const evaluation = useRecord('evaluation', evaluationId);
	const groups = useEvaluationGroups(evaluation?.patientId);
	return groups.find((group) => group.evaluations.some(({ id }) => id === evaluationId));
}
