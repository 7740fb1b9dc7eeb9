import { File } from 'expo-file-system';
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from 'expo-image-picker';

function readResult(result) {
	if (!result?.assets) return null;
	const [{ uri, mimeType, fileSize }] = result.assets;
	return { uri, mime: mimeType ?? 'image/jpeg', sizeBytes: fileSize ?? new File(uri).size };
}

/** A photo is the temporary file `{ uri, mime, sizeBytes }`, or null if the user cancels. */
export const imagePicker = {
	requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
	takePhoto: async () => readResult(await launchCameraAsync()),
	/** The system's picker runs outside the app, so it needs no permission. */
	pickPhoto: async () => readResult(await launchImageLibraryAsync()),
	/** The result of a picker that was open when Android killed the app. It is returned only once. */
	getInterruptedPhoto: async () => readResult(await getPendingResultAsync()),
};
