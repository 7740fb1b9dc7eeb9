import { useAccountStore } from '@/hooks/account/useAccountStore';
import { usePreference } from '@/hooks/account/usePreference';
import { CURRENT_SPACE_PREFERENCE } from '@/storage/loadPreferences';

const NO_SPACES = [];

/** Returns the user's spaces as of the last pull. `isLoaded` is false before the first one. */
export function useSpaces() {
	const spaces = useAccountStore('sync', (state) => state.spaces);
	const [, selectSpace] = usePreference(CURRENT_SPACE_PREFERENCE);
	return { spaces: spaces ?? NO_SPACES, isLoaded: spaces !== null, selectSpace };
}
