import { useShallow } from 'zustand/react/shallow';

import { useClient } from '@/hooks/useClient';
import { useSessionState } from '@/hooks/account/useSessionState';

/**
 * `status` is `loading`, `signedOut` or `signedIn`. `signOutReason` is the error code that
 * explains why the last session ended, or null after an ordinary sign-out.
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
