import { createStore } from 'zustand/vanilla';

import { createRecordStore } from './createRecordStore.js';

/** Returns the empty in-memory state of one account. Screens read nothing else. */
export function createAccountStores({ userId, catalogue }) {
	return {
		records: createRecordStore({ userId, catalogue }),
		queue: createStore(() => ({ items: [] })),
		rejected: createStore(() => ({ items: [] })),
		drafts: createStore(() => ({ items: [] })),
		/** `progress`, from 0 to 1, is that of the item `activeId`. */
		uploads: createStore(() => ({ items: [], activeId: null, progress: 0 })),
		files: createStore(() => ({ names: new Set() })),
		preferences: createStore(() => ({})),
		billing: createStore(() => ({ hasUnconfirmedPurchase: false })),
		lock: createStore(() => ({ isLocked: false, isInBackground: false, hasPasscode: true })),
		checkIn: createStore(() => ({ current: null })),
		sync: createStore(() => ({
			/** Null until the first pull. */
			spaces: null,
			/** The user's own, or null when they have never subscribed. */
			subscription: null,
			/** The spaces that have been pulled to the end at least once. */
			pulledSpaceIds: [],
			lastSyncedAt: null,
			isOnline: true,
			isSyncing: false,
			error: null,
		})),
	};
}
