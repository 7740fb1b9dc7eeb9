import { useStore } from 'zustand';

import { useClient } from '@/hooks/useClient';

/** Selects from the session: `{ status, user, signOutReason, api, stores, account }`. */
export function useSessionState(selector) {
	return useStore(useClient().sessionStore, selector);
}
