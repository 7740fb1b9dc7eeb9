import { useAccountStore } from '@/hooks/useAccountStore';
import { useSessionState } from '@/hooks/useSessionState';

/** Returns the "Not sent" `items`, oldest first, with `retryItem(id)` and `discardItem(id)`. */
export function useRejectedItems() {
	const actions = useSessionState(({ account }) => account?.rejectedActions);
	const items = useAccountStore('rejected', (state) => state.items);
	return { items, ...actions };
}
