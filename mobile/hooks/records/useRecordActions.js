import { useMemo } from 'react';

import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';
import { useSessionState } from '@/hooks/account/useSessionState';

/** Returns the actions of `createRecordActions` for the current space. */
export function useRecordActions() {
	const account = useSessionState((session) => session.account);
	const spaceId = useCurrentSpaceId();
	// A screen renders once more, without an account, between a sign-out and its redirect.
	return useMemo(() => account?.getRecordActions(spaceId) ?? {}, [account, spaceId]);
}
