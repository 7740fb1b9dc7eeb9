import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted persistent strings. `multiSet` and `multiRemove` are neither atomic nor ordered. */
export const keyValueStore = {
	getItem: (key) => AsyncStorage.getItem(key),
	setItem: (key, value) => AsyncStorage.setItem(key, value),
	getAllKeys: () => AsyncStorage.getAllKeys(),
	multiGet: (keys) => AsyncStorage.multiGet(keys),
	multiSet: (entries) => AsyncStorage.multiSet(entries),
	multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
