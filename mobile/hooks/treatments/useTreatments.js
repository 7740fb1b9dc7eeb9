import { groupTreatments } from '@curvalis/domain/treatments/treatmentPhase';
import { useMemo } from 'react';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

/** Returns a patient's `{ active, stopped }` treatments as of today. */
export function useTreatments(patientId) {
	const treatments = usePatientRecords('treatment', patientId);
	const currentDate = useCurrentDate();
	return useMemo(() => groupTreatments(treatments, currentDate), [treatments, currentDate]);
}
