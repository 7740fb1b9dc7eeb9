import { useMemo } from 'react';
import { useAccountStore } from '@/hooks/useAccountStore';
import {
	readDraftItem,
	readPendingItem,
	readRejectedItem,
	readUploadItem,
} from '@/lib/unsentItems';

function useStoredItems(storeName, readItem) {
	const items = useAccountStore(storeName, (state) => state.items);
	return useMemo(() => items.map(readItem), [items, readItem]);
}

/** Returns the work that only this device has, in any space, oldest first. */
export function useUnsentItems() {
	return {
		pendingItems: useStoredItems('queue', readPendingItem),
		uploadItems: useStoredItems('uploads', readUploadItem),
		rejectedItems: useStoredItems('rejected', readRejectedItem),
		draftItems: useStoredItems('drafts', readDraftItem),
	};
}
