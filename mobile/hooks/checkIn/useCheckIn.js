import { useAccountStore } from '@/hooks/account/useAccountStore';

/** Returns the running check-in, as `loadCheckIn` describes it, or null. */
export function useCheckIn() {
	return useAccountStore('checkIn', ({ current }) => current);
}
