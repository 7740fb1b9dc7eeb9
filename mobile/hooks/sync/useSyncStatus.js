import { useShallow } from 'zustand/react/shallow';

import { useAccountStore } from '@/hooks/account/useAccountStore';

/** `lastSyncedAt` is an ISO instant or null. `error` is the last attempt's failure or null. */
export function useSyncStatus() {
	const status = useAccountStore(
		'sync',
		useShallow(({ isOnline, isSyncing, lastSyncedAt, error }) => ({
			isOnline,
			isSyncing,
			lastSyncedAt,
			error,
		})),
	);
	const pendingCount = useAccountStore('queue', ({ items }) => items.length);
	const rejectedCount = useAccountStore('rejected', ({ items }) => items.length);
	return { ...status, pendingCount, rejectedCount };
}
