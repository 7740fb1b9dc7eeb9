import { useAccountStore } from '@/hooks/useAccountStore';
import { CURRENT_SPACE_PREFERENCE } from '@/storage/loadPreferences';

/** Returns the id of the space selected last, or null. */
export function useCurrentSpaceId() {
	return useAccountStore('preferences', (values) => values[CURRENT_SPACE_PREFERENCE] ?? null);
}
