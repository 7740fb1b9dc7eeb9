import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useUnsentUploads } from '@/hooks/sync/useUnsentUploads';

/** Counts the changes and files that wait to be sent for the current space, or for one patient. */
export function useUnsentCount(patientId) {
	const spaceId = useCurrentSpaceId();
	const isInScope = (item) =>
		item.change.spaceId === spaceId && (!patientId || item.patientId === patientId);
	const changeCount = useAccountStore('queue', ({ items }) => items.filter(isInScope).length);
	return changeCount + useUnsentUploads().filter(isInScope).length;
}
