import { useRecordTable } from '@/hooks/records/useRecordTable';

/** Returns the patient of an audit event, even a deleted one, a stub once erased, or null. */
export function useAuditPatient({ patientId }) {
	const patient = useRecordTable(
		'patient',
		(table) => table.getRecord(patientId) ?? table.getConfirmedRecord(patientId),
	);
	return patientId ? (patient ?? { id: patientId }) : null;
}
