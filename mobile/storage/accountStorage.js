import { createEncryptedStore } from './createEncryptedStore.js';
import { RECORDS_DIRECTORY } from './createRecordCache.js';
import { filterNames } from './entryNames.js';
import { CHECKPOINT_ENTRY_NAME } from './loadCheckpoint.js';

/** Part of every storage key. A new format gets a new number and migrates from the old keys. */
const FORMAT_VERSION = 1;

const getKeyName = (userId) => `curvalis.key.${userId}`;
const getPrefix = (userId) => `curvalis/v${FORMAT_VERSION}/${userId}/`;

/** Deletes the key first, so that entries left by an interruption can never be decrypted. */
export async function wipeAccountStorage({ keyStore, keyValueStore }, userId) {
	await keyStore.deleteItem(getKeyName(userId));
	const allKeys = await keyValueStore.getAllKeys();
	const accountKeys = allKeys.filter((storageKey) => storageKey.startsWith(getPrefix(userId)));
	if (accountKeys.length > 0) await keyValueStore.multiRemove(accountKeys);
}

/** Returns the encrypted store of `userId`, which starts empty when the account has no key. */
export async function openAccountStorage(services, userId) {
	const { keyStore, keyValueStore, cipher } = services;
	let key = await keyStore.getItem(getKeyName(userId));
	if (!key) {
		await wipeAccountStorage(services, userId);
		key = await cipher.generateKey();
		await keyStore.setItem(getKeyName(userId), key);
	}
	return createEncryptedStore({ keyValueStore, cipher, key, prefix: getPrefix(userId) });
}

/** Removes what came from the server, and keeps the user's own unsent work. */
export async function wipeConfirmedRecords(services, userId) {
	const storage = await openAccountStorage(services, userId);
	// The checkpoint goes first: its cursor must never cover a record that is not stored.
	await storage.removeEntries([CHECKPOINT_ENTRY_NAME]);
	await storage.removeEntries(filterNames(await storage.listNames(), RECORDS_DIRECTORY));
}
