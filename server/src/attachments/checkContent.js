import { ATTACHMENT_MIMES } from '@curvalis/domain/attachments/fileTypes';
import { getFileErrorCode } from '@curvalis/domain/attachments/getFileErrorCode';
import { MAX_ATTACHMENT_BYTES } from '@curvalis/domain/schemas/attachment';
import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../http/HttpError.js';

/** Enough for any signature, and too little to hold an archive that is costly to inspect. */
const SIGNATURE_BYTES = 4100;

/** Throws a 413 or 415 unless a file of this declared size and type can be an attachment. */
export function checkDeclaredFile({ mime, sizeBytes }) {
	const code = getFileErrorCode({ mime, sizeBytes });
	if (code === 'payload_too_large') {
		const message = `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`;
		throw new HttpError(413, code, message);
	}
	if (code) throw new HttpError(415, code, `mime is not one of ${ATTACHMENT_MIMES.join(', ')}`);
}

async function checkSignature(firstChunk, mime) {
	const fileType = await fileTypeFromBuffer(firstChunk.subarray(0, SIGNATURE_BYTES));
	if (fileType?.mime !== mime) {
		const message = `The bytes are of type ${fileType?.mime ?? 'unknown'}, not ${mime}`;
		throw new HttpError(415, 'unsupported_media_type', message);
	}
}

/** Yields `chunks`, and throws as soon as they differ from the declared `mime` or `sizeBytes`. */
export async function* checkChunks(chunks, { mime, sizeBytes }) {
	let byteCount = 0;
	for await (const chunk of chunks) {
		if (byteCount === 0) await checkSignature(chunk, mime);
		byteCount += chunk.length;
		if (byteCount > sizeBytes) {
			throw new HttpError(413, 'payload_too_large', `The body exceeds sizeBytes ${sizeBytes}`);
		}
		yield chunk;
	}
	if (byteCount < sizeBytes) {
		const message = `The body has ${byteCount} bytes, not sizeBytes ${sizeBytes}`;
		throw new HttpError(400, 'validation_failed', message);
	}
}
