import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { useUnsentUploads } from '@/hooks/sync/useUnsentUploads';

/**
 * Returns `getSyncMarks(recordId)` for the records of one patient, which gives
 * `{ isPending, hasDraft, conflict }`. `conflict` is an open conflict of the record, or undefined.
 */
export function useSyncMarks(patientId) {
	const conflicts = usePatientRecords('conflict', patientId);
	const queueItems = useAccountStore('queue', ({ items }) => items);
	const uploads = useUnsentUploads();
	// Only the ids are selected, so that typing in a draft does not render the caller again.
	const draftRecordIds = useAccountStore(
		'drafts',
		useShallow(({ items }) => items.map(({ openedRecord }) => openedRecord?.id)),
	);

	return useMemo(() => {
		const pendingRecordIds = new Set(
			[...queueItems, ...uploads].map(({ change }) => change.entityId),
		);
		return (recordId) => ({
			isPending: pendingRecordIds.has(recordId),
			hasDraft: draftRecordIds.includes(recordId),
			conflict: conflicts.find(({ entityId, resolvedAt }) => entityId === recordId && !resolvedAt),
		});
	}, [queueItems, uploads, draftRecordIds, conflicts]);
}
