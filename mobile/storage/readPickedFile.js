import { hasPdfSignature, isImage } from '@curvalis/domain/attachments/fileTypes';
import { MAX_IMAGE_SIDE } from '@curvalis/domain/attachments/imageSizes';

import { checkFile } from './checkFile.js';
import { FileError } from './FileError.js';
import { resizeImage } from './resizeImage.js';

async function readPdf({ temporaryFiles }, { uri, mime }) {
	const bytes = await temporaryFiles.readFile(uri);
	if (!hasPdfSignature(bytes)) throw new FileError('file_unreadable', 'The file is not a PDF');
	return { bytes, mime };
}

/**
 * Returns the `{ bytes, mime }` to store for a picker's `file`, and deletes that temporary file.
 * A file of the wrong size or type is refused before it is read.
 */
export async function readPickedFile(services, file) {
	try {
		checkFile(file);
		return await (isImage(file)
			? resizeImage(services, file, MAX_IMAGE_SIDE)
			: readPdf(services, file));
	} finally {
		await services.temporaryFiles.deleteFile(file.uri);
	}
}
