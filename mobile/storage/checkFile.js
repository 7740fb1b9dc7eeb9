import { getFileErrorCode } from '@curvalis/domain/attachments/getFileErrorCode';

import { FileError } from './FileError.js';

/** Throws a FileError unless a file of this `mime` and `sizeBytes` can be an attachment. */
export function checkFile(file) {
	const code = getFileErrorCode(file);
	if (!code) return;
	const message = `A file with mime ${file.mime} and sizeBytes ${file.sizeBytes} is refused`;
	throw new FileError(code, message, { file });
}
