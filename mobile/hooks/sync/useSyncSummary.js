import { useEffect, useState } from 'react';
import { useOpenConflicts } from '@/hooks/sync/useOpenConflicts';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useUnsentUploads } from '@/hooks/sync/useUnsentUploads';
import { hasFailed } from '@/sync/attachments/uploadItems';

/** A save normally reaches the server sooner, and the banner must not appear for each one. */
const SLOW_PUSH_DELAY_MS = 2000;

function useIsPushSlow(hasPendingWork) {
	const [isSlow, setIsSlow] = useState(false);
	useEffect(() => {
		if (!hasPendingWork) return undefined;
		const timerId = setTimeout(() => setIsSlow(true), SLOW_PUSH_DELAY_MS);
		return () => {
			clearTimeout(timerId);
			setIsSlow(false);
		};
	}, [hasPendingWork]);
	return isSlow;
}

function getFailureKind({ isOnline, error }) {
	if (error?.code === 'storage_failed') return 'storageFull';
	if (!isOnline) return 'offline';
	return error ? 'unreachable' : null;
}

/**
 * Returns what the Sync banner reports. `failureKind` is `offline`, `unreachable`, `storageFull` or
 * null. `counts` maps a key of `sync.counts` to its number.
 */
export function useSyncSummary() {
	const { pendingCount, rejectedCount, ...status } = useSyncStatus();
	const conflictCount = useOpenConflicts().length;
	const uploads = useUnsentUploads();
	const failedUploadCount = uploads.filter(hasFailed).length;
	const waitingUploadCount = uploads.length - failedUploadCount;
	const isPushSlow = useIsPushSlow(pendingCount + waitingUploadCount > 0);
	return {
		failureKind: getFailureKind(status),
		counts: {
			pending: pendingCount,
			uploads: waitingUploadCount,
			failedUploads: failedUploadCount,
			conflicts: conflictCount,
			rejected: rejectedCount,
		},
		needsDecision: conflictCount > 0 || rejectedCount > 0 || failedUploadCount > 0,
		isPushSlow,
	};
}
