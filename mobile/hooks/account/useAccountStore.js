import { useStore } from 'zustand';

import { useSessionState } from '@/hooks/account/useSessionState';

/** Selects from the store `storeName` of `createAccountStores`. All are empty when signed out. */
export function useAccountStore(storeName, selector) {
	const store = useSessionState(({ stores }) => stores[storeName]);
	return useStore(store, selector);
}
