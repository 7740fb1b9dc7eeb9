import { listChartSeries } from '@curvalis/domain/charts/chartSeries';
import { useMemo } from 'react';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

export function useChartSeries(patientId) {
	const evaluations = usePatientRecords('evaluation', patientId);
	const getTemplate = useGetTemplate();
	return useMemo(() => listChartSeries(evaluations, getTemplate), [evaluations, getTemplate]);
}
