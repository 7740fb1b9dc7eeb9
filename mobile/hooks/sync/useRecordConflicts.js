import { groupOpenConflicts } from '@curvalis/domain/conflicts/openConflicts';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

/** Returns one open conflict for each field of `record`, which is a patient or belongs to one. */
export function useRecordConflicts(record) {
	const conflicts = usePatientRecords('conflict', record.patientId ?? record.id);
	const recordConflicts = conflicts.filter(({ entityId }) => entityId === record.id);
	return groupOpenConflicts(recordConflicts).map((group) => group.at(-1));
}
