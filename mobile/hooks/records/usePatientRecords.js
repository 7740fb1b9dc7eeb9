import { useRecordTable } from '@/hooks/records/useRecordTable';

/** Returns one patient's records of `entity`, unordered. The array is shared: copy to sort. */
export function usePatientRecords(entity, patientId) {
	return useRecordTable(entity, (table) => table.listPatientRecords(patientId));
}
