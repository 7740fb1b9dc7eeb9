import { listUnsentFileIds, parseFileId } from './attachmentFileNames.js';
import { createEncryptedFiles } from './createEncryptedFiles.js';
import { createEncryptedStore } from './createEncryptedStore.js';
import { RECORDS_DIRECTORY } from './createRecordCache.js';
import { filterNames } from './entryNames.js';
import { CHECKPOINT_ENTRY_NAME } from './loadCheckpoint.js';

/** Part of every storage key. A new format gets a new number and migrates from the old keys. */
const FORMAT_VERSION = 1;

export const REJECTED_DIRECTORY = 'rejected';
export const UPLOADS_DIRECTORY = 'uploads';

const getKeyName = (userId) => `curvalis.key.${userId}`;
const getPrefix = (userId) => `curvalis/v${FORMAT_VERSION}/${userId}/`;
const getFileDirectory = (userId) => `${getPrefix(userId)}files`;

async function deleteFiles(fileStore, userId, keptFileIds = []) {
	const directory = getFileDirectory(userId);
	for (const name of await fileStore.listFileNames(directory)) {
		if (!keptFileIds.includes(parseFileId(name)))
			await fileStore.deleteFile(`${directory}/${name}`);
	}
}

/** Deletes the key first, so that entries left by an interruption can never be decrypted. */
export async function wipeAccountStorage({ keyStore, keyValueStore, fileStore }, userId) {
	await keyStore.deleteItem(getKeyName(userId));
	const allKeys = await keyValueStore.getAllKeys();
	const accountKeys = allKeys.filter((storageKey) => storageKey.startsWith(getPrefix(userId)));
	if (accountKeys.length > 0) await keyValueStore.multiRemove(accountKeys);
	await deleteFiles(fileStore, userId);
}

/** Returns the encrypted store of `userId` and its `files`. Both start empty without a key. */
export async function openAccountStorage(services, userId) {
	const { keyStore, keyValueStore, fileStore, cipher } = services;
	let key = await keyStore.getItem(getKeyName(userId));
	if (!key) {
		await wipeAccountStorage(services, userId);
		key = await cipher.generateKey();
		await keyStore.setItem(getKeyName(userId), key);
	}
	return {
		...createEncryptedStore({ keyValueStore, cipher, key, prefix: getPrefix(userId) }),
		files: createEncryptedFiles({ fileStore, cipher, key, directory: getFileDirectory(userId) }),
	};
}

async function readItems(storage, names) {
	const entries = await storage.readEntries(names);
	return entries.filter(({ isReadable }) => isReadable).map(({ value }) => value);
}

/** Removes what came from the server, and keeps the user's own unsent work. */
export async function wipeConfirmedRecords(services, userId) {
	const storage = await openAccountStorage(services, userId);
	const names = await storage.listNames();
	// The checkpoint goes first: its cursor must never cover a record that is not stored.
	await storage.removeEntries([CHECKPOINT_ENTRY_NAME]);
	await storage.removeEntries(filterNames(names, RECORDS_DIRECTORY));

	const uploadItems = await readItems(storage, filterNames(names, UPLOADS_DIRECTORY));
	const rejectedItems = await readItems(storage, filterNames(names, REJECTED_DIRECTORY));
	await deleteFiles(services.fileStore, userId, listUnsentFileIds({ uploadItems, rejectedItems }));
}
