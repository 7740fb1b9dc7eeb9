import { pipeline } from 'node:stream/promises';

/** Streams the iterable `chunks` as the body of `response`, and stops if the client disconnects. */
export async function sendChunks(response, chunks) {
	try {
		await pipeline(chunks, response);
	} catch (error) {
		const hasClientDisconnected = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
		if (!hasClientDisconnected) throw error;
	}
}
