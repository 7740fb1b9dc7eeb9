import { useAccountStore } from '@/hooks/useAccountStore';
import { useCurrentSpaceId } from '@/hooks/useCurrentSpaceId';

/** Selects from the current space's table of `entity`. `selector` returns a stable reference. */
export function useRecordTable(entity, selector) {
	const spaceId = useCurrentSpaceId();
	return useAccountStore('records', ({ getTable }) => selector(getTable(spaceId, entity)));
}
