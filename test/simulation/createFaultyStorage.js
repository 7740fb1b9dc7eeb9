import { createMemoryKeyStore, createMemoryKeyValueStore } from '../support/memoryStores.js';

/**
 * The storage of one simulated device, which outlives its processes. A multi-key call is applied
 * one key at a time, in the order that `shuffle` returns, so it is neither atomic nor ordered.
 */
export function createFaultyStorage(shuffle) {
	const keyValueStore = createMemoryKeyValueStore();
	const keyStore = createMemoryKeyStore();
	const { entries } = keyValueStore;
	let capacityBytes = Infinity;

	const countUsedBytes = () => [...entries.values()].reduce((sum, { length }) => sum + length, 0);

	function setEntry(key, value) {
		const addedBytes = value.length - (entries.get(key)?.length ?? 0);
		if (countUsedBytes() + addedBytes > capacityBytes) throw new Error('database or disk is full');
		entries.set(key, value);
	}

	/** Returns the storage services of one process. `beforeWrite` throws once it has been killed. */
	function createServices(beforeWrite) {
		async function writeEach(values, write) {
			for (const value of shuffle(values)) {
				beforeWrite();
				await write(value);
			}
		}
		const multiSet = (pairs) => writeEach(pairs, ([key, value]) => setEntry(key, value));

		return {
			keyValueStore: {
				...keyValueStore,
				multiSet,
				setItem: (key, value) => multiSet([[key, value]]),
				multiRemove: (keys) => writeEach(keys, (key) => entries.delete(key)),
			},
			keyStore: {
				...keyStore,
				setItem: (name, value) => writeEach([name], () => keyStore.setItem(name, value)),
				deleteItem: (name) => writeEach([name], keyStore.deleteItem),
			},
		};
	}

	return {
		entries,
		createServices,
		setFreeBytes(freeBytes) {
			capacityBytes = countUsedBytes() + freeBytes;
		},
	};
}
