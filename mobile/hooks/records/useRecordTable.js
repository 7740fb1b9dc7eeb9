import { useAccountStore } from '@/hooks/account/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/spaces/useCurrentSpaceId';

/** Selects from the current space's table of `entity`. `selector` returns a stable reference. */
export function useRecordTable(entity, selector) {
	const spaceId = useCurrentSpaceId();
	return useAccountStore('records', ({ getTable }) => selector(getTable(spaceId, entity)));
}
