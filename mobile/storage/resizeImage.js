import { FileError } from './FileError.js';
import { consumeTemporaryFile } from './temporaryFileAccess.js';

/** Returns `{ bytes, mime }` of the image at `uri`: upright, without tags, and within `maxSide`. */
export async function resizeImage({ imageEditor, temporaryFiles }, image, maxSide) {
	// JPEG would turn a transparent background black.
	const mime = image.mime === 'image/png' ? 'image/png' : 'image/jpeg';
	try {
		const uri = await imageEditor.resizeImage(image.uri, { maxSide, mime });
		return { bytes: await consumeTemporaryFile(temporaryFiles, uri), mime };
	} catch (error) {
		const message = `An image with mime ${image.mime} cannot be resized`;
		throw new FileError('file_unreadable', message, { cause: error });
	}
}
