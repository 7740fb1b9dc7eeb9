import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { temporaryFiles } from '@/services/temporaryFiles';

/** Android closes the share sheet as soon as an app is chosen, before that app reads the file. */
const DELETE_DELAY_MS = Platform.OS === 'android' ? 5 * 60 * 1000 : 0;

export const sharing = {
	/** Opens the share sheet and resolves when it closes. Neither platform reports a cancellation. */
	shareTemporaryFile: ({ uri, mime }) => shareAsync(uri, { mimeType: mime }),

	/** Deletes a temporary file once an app that it was shared with has had time to read it. */
	releaseFile(uri) {
		setTimeout(() => temporaryFiles.deleteFile(uri), DELETE_DELAY_MS);
	},

	async shareFile({ fileName, mime, bytes }) {
		const uri = await temporaryFiles.writeFile(fileName, bytes);
		try {
			await sharing.shareTemporaryFile({ uri, mime });
		} finally {
			sharing.releaseFile(uri);
		}
	},
};
