export const KEY_PREFIX = 'keyStore:';

/** Browser stand-in for the keychain. localStorage does not protect the values. */
export const keyStore = {
	getItem: async (name) => localStorage.getItem(KEY_PREFIX + name),
	setItem: async (name, value) => localStorage.setItem(KEY_PREFIX + name, value),
	deleteItem: async (name) => localStorage.removeItem(KEY_PREFIX + name),
};
