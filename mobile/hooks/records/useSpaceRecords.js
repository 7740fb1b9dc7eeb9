import { useRecordTable } from '@/hooks/records/useRecordTable';

/**
 * Returns the current space's records of `entity`, unordered. The array is shared: copy to sort.
 */
export function useSpaceRecords(entity) {
	return useRecordTable(entity, (table) => table.listRecords());
}
