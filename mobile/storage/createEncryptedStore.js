import { createMutex } from './createMutex.js';
import { StorageError } from './StorageError.js';

/** Android cannot read an AsyncStorage entry over about 2 MB. */
export const MAX_ENTRY_BYTES = 1_000_000;
const READ_BATCH_SIZE = 20;

/**
 * Returns a store of JSON values, each sealed with `key` under `prefix + name`. Names are not
 * encrypted, so they hold only ids and numbers. Calls that write take effect in call order, but
 * the entries of one call are written neither atomically nor in order.
 */
export function createEncryptedStore({ keyValueStore, cipher, key, prefix }) {
	const runExclusive = createMutex();
	let isClosed = false;

	async function runWrite(write) {
		if (isClosed) throw new StorageError(`Store ${prefix} is closed`);
		try {
			await runExclusive(write);
		} catch (error) {
			throw new StorageError(`Write to ${prefix} failed`, { cause: error });
		}
	}

	async function sealEntry({ name, json }) {
		const sealedText = await cipher.encrypt(key, json);
		if (sealedText.length > MAX_ENTRY_BYTES) {
			throw new Error(
				`Entry ${name} of ${sealedText.length} bytes exceeds MAX_ENTRY_BYTES ${MAX_ENTRY_BYTES}`,
			);
		}
		return [prefix + name, sealedText];
	}

	async function unsealEntry([storageKey, sealedText]) {
		const name = storageKey.slice(prefix.length);
		try {
			const json = await cipher.decrypt(key, sealedText);
			return { name, isReadable: true, value: JSON.parse(json), jsonLength: json.length };
		} catch {
			return { name, isReadable: false };
		}
	}

	/** Returns `{ name, isReadable, value, jsonLength }` for each of `names`, in order. */
	async function readEntries(names) {
		const entries = [];
		for (let index = 0; index < names.length; index += READ_BATCH_SIZE) {
			const storageKeys = names.slice(index, index + READ_BATCH_SIZE).map((name) => prefix + name);
			const sealedEntries = await keyValueStore.multiGet(storageKeys);
			entries.push(...(await Promise.all(sealedEntries.map(unsealEntry))));
		}
		return entries;
	}

	/** Writes `entries`, each `{ name, json }`. After a rejection, any of them may be stored. */
	async function writeEntries(entries) {
		if (entries.length === 0) return;
		await runWrite(async () => keyValueStore.multiSet(await Promise.all(entries.map(sealEntry))));
	}

	return {
		readEntries,
		writeEntries,

		/** Returns the names of all entries, sorted. */
		async listNames() {
			const storageKeys = await keyValueStore.getAllKeys();
			return storageKeys
				.filter((storageKey) => storageKey.startsWith(prefix))
				.map((storageKey) => storageKey.slice(prefix.length))
				.sort();
		},

		/** Returns undefined when the entry is missing or unreadable. */
		async readValue(name) {
			const [entry] = await readEntries([name]);
			return entry.value;
		},

		writeValue: (name, value) => writeEntries([{ name, json: JSON.stringify(value) }]),

		async removeEntries(names) {
			if (names.length === 0) return;
			await runWrite(() => keyValueStore.multiRemove(names.map((name) => prefix + name)));
		},

		/** Refuses further writes, and resolves once those already requested have ended. */
		close() {
			isClosed = true;
			return runExclusive(() => {});
		},
	};
}
