/**
 * Keeps each blob, identified by `{ spaceId, storageKey }`, as chunk rows. Every chunk is its own
 * statement, so a slow client never holds a connection or a transaction.
 */
export function createBlobStore(pool) {
	return {
		/** `chunks` is an async iterable of Buffers. After a rejection, the caller deletes the blob. */
		async writeBlob({ spaceId, storageKey }, chunks) {
			let byteOffset = 0;
			for await (const chunk of chunks) {
				await pool.query(
					`INSERT INTO blob_chunks (space_id, storage_key, byte_offset, bytes)
					VALUES ($1, $2, $3, $4)`,
					[spaceId, storageKey, byteOffset, chunk],
				);
				byteOffset += chunk.length;
			}
		},

		async *readBlob({ spaceId, storageKey }, sizeBytes) {
			let byteOffset = 0;
			while (byteOffset < sizeBytes) {
				const { rows } = await pool.query(
					`SELECT bytes FROM blob_chunks
					WHERE space_id = $1 AND storage_key = $2 AND byte_offset = $3`,
					[spaceId, storageKey, byteOffset],
				);
				if (!rows[0]) throw new Error(`Blob ${storageKey} has no chunk at offset ${byteOffset}`);
				yield rows[0].bytes;
				byteOffset += rows[0].bytes.length;
			}
		},

		async deleteBlob({ spaceId, storageKey }) {
			await pool.query('DELETE FROM blob_chunks WHERE space_id = $1 AND storage_key = $2', [
				spaceId,
				storageKey,
			]);
		},
	};
}
