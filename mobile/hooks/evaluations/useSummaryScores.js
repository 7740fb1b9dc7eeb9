import { partitionSummaryScores } from '@curvalis/domain/evaluations/partitionSummaryScores';
import { useMemo } from 'react';
import { useEvaluationGroups } from '@/hooks/evaluations/useEvaluationGroups';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';

export function useSummaryScores(patientId) {
	const groups = useEvaluationGroups(patientId);
	const getTemplate = useGetTemplate();
	return useMemo(() => partitionSummaryScores(groups, getTemplate), [groups, getTemplate]);
}
