import { groupEvaluations } from '@curvalis/domain/evaluations/groupEvaluations';
import { useMemo } from 'react';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

export function useEvaluationGroups(patientId) {
	const evaluations = usePatientRecords('evaluation', patientId);
	const getTemplate = useGetTemplate();
	return useMemo(() => groupEvaluations(evaluations, getTemplate), [evaluations, getTemplate]);
}
