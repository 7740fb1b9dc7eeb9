import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';

/** Returns the selected space, or null when there is none or the user is no longer a member. */
export function useCurrentSpace() {
	const spaceId = useCurrentSpaceId();
	return useAccountStore('sync', ({ spaces }) => spaces?.find(({ id }) => id === spaceId) ?? null);
}
