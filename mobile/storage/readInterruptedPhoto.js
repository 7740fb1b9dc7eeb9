import { readPickedFile } from './readPickedFile.js';

/** Returns the `{ bytes, mime }` of a photo picked after Android killed the app, or null. */
export async function readInterruptedPhoto(services) {
	const file = await services.imagePicker.getInterruptedPhoto();
	return file && readPickedFile(services, file);
}
