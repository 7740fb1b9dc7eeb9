import { useContext } from 'react';
import { SpaceScope } from '@/components/providers/SpaceScope';
import { useAccountStore } from '@/hooks/account/useAccountStore';
import { CURRENT_SPACE_PREFERENCE } from '@/storage/loadPreferences';

/** Returns the id of the enclosing SpaceScope, otherwise of the space selected last, or null. */
export function useCurrentSpaceId() {
	const selectedId = useAccountStore('preferences', (values) => values[CURRENT_SPACE_PREFERENCE]);
	return useContext(SpaceScope) ?? selectedId ?? null;
}
