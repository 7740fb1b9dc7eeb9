const ENTRY_NAME = 'preferences';

export const CURRENT_SPACE_PREFERENCE = 'currentSpaceId';

/** Loads the account's preferences into the zustand `store`. */
export async function loadPreferences({ storage, store }) {
	store.setState((await storage.readValue(ENTRY_NAME)) ?? {});

	return {
		/** Takes effect at once, and rejects if `value` could not be stored for the next launch. */
		setPreference(key, value) {
			store.setState({ [key]: value });
			return storage.writeValue(ENTRY_NAME, store.getState());
		},
	};
}
