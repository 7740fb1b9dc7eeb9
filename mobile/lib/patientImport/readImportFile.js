import { MAX_IMPORT_BYTES } from '@curvalis/domain/import/limits';
import { readTable } from '@curvalis/domain/import/readTable';
import { consumeTemporaryFile } from '../../storage/temporaryFileAccess.js';
import { yieldToEventLoop } from '../runInSlices.js';

/** Returns null when `bytes` are not UTF-8. On Hermes, TextDecoder comes from Expo's runtime. */
function decodeUtf8(bytes) {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		return null;
	}
}

/** Returns `{ table }` or `{ error }`, as `readTable` does, and deletes the picked `file`. */
export async function readImportFile(temporaryFiles, { uri, sizeBytes }) {
	if (sizeBytes > MAX_IMPORT_BYTES) {
		await temporaryFiles.deleteFile(uri);
		return { error: { code: 'file_too_large' } };
	}
	const text = decodeUtf8(await consumeTemporaryFile(temporaryFiles, uri));
	if (text === null) return { error: { code: 'file_not_utf8' } };
	await yieldToEventLoop();
	return readTable(text);
}
