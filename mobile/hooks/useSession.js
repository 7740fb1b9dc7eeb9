import { useShallow } from 'zustand/react/shallow';

import { useClient } from '@/hooks/useClient';
import { useSessionState } from '@/hooks/useSessionState';

/**
 * `status` is `loading`, `signedOut` or `signedIn`. `signOutReason` is `unauthenticated` or
 * `session_revoked` when the server ended the session, and null otherwise.
 */
export function useSession() {
	const { signIn, signOut, updateUser } = useClient();
	return useSessionState(
		useShallow(({ status, user, signOutReason }) => ({
			status,
			user,
			signOutReason,
			signIn,
			signOut,
			updateUser,
		})),
	);
}
