import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';

/** Returns whether an absent record of `entities` means "none", not "not read or pulled yet". */
export function useIsLoaded(...entities) {
	const spaceId = useCurrentSpaceId();
	const isRead = useAccountStore('records', (state) =>
		entities.every((entity) => state.loadedEntities.includes(entity)),
	);
	const isPulled = useAccountStore('sync', (state) => state.pulledSpaceIds.includes(spaceId));
	return isRead && isPulled;
}
