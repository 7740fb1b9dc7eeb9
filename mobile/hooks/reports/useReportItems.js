import { listReportItems } from '@curvalis/domain/reports/reportItems';
import { useMemo } from 'react';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

/** Returns the patient's `listReportItems`. */
export function useReportItems(patientId) {
	const membership = useCurrentSpace();
	const currentDate = useCurrentDate();
	const consultation = usePatientRecords('consultation', patientId);
	const evaluation = usePatientRecords('evaluation', patientId);
	const treatment = usePatientRecords('treatment', patientId);
	const note = usePatientRecords('note', patientId);
	const attachment = usePatientRecords('attachment', patientId);
	return useMemo(() => {
		const recordsByEntity = { consultation, evaluation, treatment, note, attachment };
		return listReportItems({ membership, patientId, recordsByEntity, currentDate });
	}, [membership, patientId, currentDate, consultation, evaluation, treatment, note, attachment]);
}
