import { buffer } from 'node:stream/consumers';

/** The server's `blobStore` as a map of storage key to bytes. While failing, no write succeeds. */
export function createMemoryBlobStore() {
	const blobs = new Map();
	let isFailing = false;
	return {
		async writeBlob({ storageKey }, chunks) {
			const bytes = await buffer(chunks);
			if (isFailing) throw new Error('The blob store is unavailable');
			blobs.set(storageKey, bytes);
		},
		readBlob: ({ storageKey }) => [blobs.get(storageKey)],
		async deleteBlob({ storageKey }) {
			blobs.delete(storageKey);
		},
		setFailing(value) {
			isFailing = value;
		},
	};
}
