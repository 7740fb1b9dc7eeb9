/**
 * The `keyValueStore` service in memory. `entries` is its raw content. Like AsyncStorage on iOS,
 * it applies a multi-key call neither atomically nor in order: last key first.
 */
export function createMemoryKeyValueStore() {
	const entries = new Map();
	let isFull = false;
	let remainingWriteCount = Infinity;

	function countWrite() {
		if (remainingWriteCount === 0) throw new Error('Write limit reached');
		remainingWriteCount -= 1;
	}

	async function multiSet(pairs) {
		if (isFull) throw new Error('database or disk is full');
		for (const [key, value] of [...pairs].reverse()) {
			countWrite();
			entries.set(key, value);
		}
	}

	return {
		entries,
		multiSet,
		getItem: async (key) => entries.get(key) ?? null,
		setItem: (key, value) => multiSet([[key, value]]),
		getAllKeys: async () => [...entries.keys()],
		multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),

		async multiRemove(keys) {
			for (const key of [...keys].reverse()) {
				countWrite();
				entries.delete(key);
			}
		},

		/** While full, setting a key fails and removing one works. */
		setFull(value) {
			isFull = value;
		},

		/** Simulates a kill: after `count` more keys have been set or removed, nothing changes. */
		setWriteLimit(count) {
			remainingWriteCount = count;
		},
	};
}

/** The `keyStore` service in memory. `entries` is its raw content. */
export function createMemoryKeyStore() {
	const entries = new Map();
	return {
		entries,
		getItem: async (name) => entries.get(name) ?? null,
		async setItem(name, value) {
			entries.set(name, value);
		},
		async deleteItem(name) {
			entries.delete(name);
		},
	};
}
