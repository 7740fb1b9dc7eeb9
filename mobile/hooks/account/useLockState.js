import { useAccountStore } from '@/hooks/account/useAccountStore';

/** Returns `{ isLocked, isInBackground, hasPasscode }`. A signed-out app is never locked. */
export function useLockState() {
	return useAccountStore('lock', (state) => state);
}
