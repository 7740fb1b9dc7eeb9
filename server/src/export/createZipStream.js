import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { constants as zlibConstants } from 'node:zlib';
import { ZipFile } from 'yazl';

/**
 * Returns a zip of `files`, an async iterable of `{ name, chunks }` that is read only as fast as the
 * zip is. After an error the stream is destroyed, so the zip has no central directory.
 */
export function createZipStream(files, date) {
	const zipFile = new ZipFile();
	const { outputStream } = zipFile;
	const options = { mtime: date, compressionLevel: zlibConstants.Z_BEST_SPEED };
	// yazl keeps each entry's callback until the end, so the callback must not hold the source.
	const pendingSources = [];
	const takeSource = (callback) => callback(null, pendingSources.shift());

	async function appendFiles() {
		for await (const { name, chunks } of files) {
			if (outputStream.destroyed) return;
			const source = Readable.from(chunks, { objectMode: false });
			pendingSources.push(source);
			zipFile.addReadStreamLazy(name, options, takeSource);
			await finished(source);
		}
		zipFile.end();
	}

	appendFiles().catch((error) => outputStream.destroy(error));
	return outputStream;
}
