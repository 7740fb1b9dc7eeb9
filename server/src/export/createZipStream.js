import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import ZipStream from 'zip-stream';

/**
 * Returns a zip of `files`, an async iterable of `{ name, chunks }` that is read only as fast as the
 * zip is. After an error the stream is destroyed, so the zip has no central directory.
 */
export function createZipStream(files, date) {
	const archive = new ZipStream();
	const appendEntry = promisify(archive.entry.bind(archive));

	async function appendFiles() {
		for await (const { name, chunks } of files) {
			if (archive.destroyed) return;
			await appendEntry(Readable.from(chunks, { objectMode: false }), { name, date });
		}
		archive.finalize();
	}

	appendFiles().catch((error) => archive.destroy(error));
	return archive;
}
