import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns `retryItem(id)` and `discardItem(id)` for the items under "Not sent". */
export function useRejectedActions() {
	return useSessionState(({ account }) => account?.rejectedActions) ?? {};
}
