import { useCallback, useMemo } from 'react';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useSessionState } from '@/hooks/account/useSessionState';
import {
	readDraftItem,
	readPendingItem,
	readRejectedItem,
	readUploadItem,
} from '@/lib/sync/unsentItems';

function useStoredItems(storeName, readItem) {
	const items = useAccountStore(storeName, (state) => state.items);
	return useMemo(() => items.map(readItem), [items, readItem]);
}

/** Returns the work that only this device has, in any space, oldest first. */
export function useUnsentItems() {
	const userId = useSessionState(({ user }) => user?.id);
	const spaces = useAccountStore('sync', (state) => state.spaces);
	const readVisibleItem = useCallback(
		(item) => readRejectedItem(item, { userId, spaces }),
		[userId, spaces],
	);

	return {
		pendingItems: useStoredItems('queue', readPendingItem),
		uploadItems: useStoredItems('uploads', readUploadItem),
		rejectedItems: useStoredItems('rejected', readVisibleItem),
		draftItems: useStoredItems('drafts', readDraftItem),
	};
}
