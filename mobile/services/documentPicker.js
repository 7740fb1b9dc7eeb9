import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
	/** Returns the temporary file `{ uri, name, mime, sizeBytes }`, or null if the user cancels. */
	async pickFile(mimes) {
		const { canceled, assets } = await getDocumentAsync({ type: mimes });
		if (canceled) return null;
		const [{ uri, name, mimeType, size }] = assets;
		// An Android document provider need not report a size.
		return { uri, name, mime: mimeType, sizeBytes: size ?? new File(uri).size };
	},
};
