import { HttpError } from '../http/HttpError.js';

const MIN_CHUNK_BYTES = 256 * 1024;

/** Yields the body of `request` in chunks. Only the last is shorter than `MIN_CHUNK_BYTES`. */
export async function* readChunks(request) {
	const parts = [];
	let byteCount = 0;
	try {
		// Destroying the request on an early return would close the socket before the error is sent.
		for await (const part of request.iterator({ destroyOnReturn: false })) {
			parts.push(part);
			byteCount += part.length;
			if (byteCount >= MIN_CHUNK_BYTES) {
				yield Buffer.concat(parts.splice(0));
				byteCount = 0;
			}
		}
	} catch (error) {
		throw new HttpError(400, 'validation_failed', 'The body is truncated', { cause: error });
	}
	if (byteCount > 0) yield Buffer.concat(parts);
}
