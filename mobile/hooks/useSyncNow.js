import { useClient } from '@/hooks/useClient';

/** Returns a function that pushes and pulls. It never rejects: see `useSyncStatus().error`. */
export function useSyncNow() {
	return useClient().syncNow;
}
