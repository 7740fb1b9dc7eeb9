import { useAccountStore } from '@/hooks/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/useCurrentSpaceId';

/** Returns whether an absent `entity` record means "none" rather than "not read or pulled yet". */
export function useIsLoaded(entity) {
	const spaceId = useCurrentSpaceId();
	const isRead = useAccountStore('records', (state) => state.loadedEntities.includes(entity));
	const isPulled = useAccountStore('sync', (state) => state.pulledSpaceIds.includes(spaceId));
	return isRead && isPulled;
}
