import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the signed-in account's Billing interface: see `createBilling`. */
export function useBilling() {
	return useSessionState(({ account }) => account?.billing);
}
