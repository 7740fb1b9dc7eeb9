import { useRecordTable } from '@/hooks/records/useRecordTable';

/** Returns a record with its pending changes applied, or undefined if it is absent or deleted. */
export function useRecord(entity, id) {
	return useRecordTable(entity, (table) => table.getRecord(id));
}
