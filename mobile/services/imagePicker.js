import { File } from 'expo-file-system';
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from 'expo-image-picker';

function readResult({ canceled, assets }) {
	if (canceled) return null;
	const [{ uri, mimeType, fileSize }] = assets;
	return { uri, mime: mimeType ?? 'image/jpeg', sizeBytes: fileSize ?? new File(uri).size };
}

/** A photo is the temporary file `{ uri, mime, sizeBytes }`, or null if the user cancels. */
export const imagePicker = {
	requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
	takePhoto: async () => readResult(await launchCameraAsync()),
	/** The system's picker runs outside the app, so it needs no permission. */
	pickPhoto: async () => readResult(await launchImageLibraryAsync()),
};
