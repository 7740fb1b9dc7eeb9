import * as SecureStore from 'expo-secure-store';

// No `requireAuthentication`: such an item is lost when biometrics change, and unsent work with it.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Secrets in the iOS Keychain or the Android Keystore. A `name` matches /^[\w.-]+$/. */
export const keyStore = {
	getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
	setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	deleteItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
