import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { temporaryFiles } from '@/services/temporaryFiles';

// expo-file-system gives the status of a refused request only in its error message.
const STATUS_PATTERN = /response has status:? (\d{3})/;

export const downloader = {
	/**
	 * Writes the response to a temporary file in native code, and returns its URI. A failure leaves no
	 * file, and its error has the HTTP `status` if the server refused the request.
	 */
	async downloadFile({ url, headers, fileName, signal, onProgress }) {
		const uri = await temporaryFiles.writeFile(fileName, '');
		// iOS suspends the app, and with it the download, when the screen turns off.
		await activateKeepAwakeAsync(uri);
		try {
			await File.downloadFileAsync(url, new File(uri), {
				headers,
				signal,
				idempotent: true,
				onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
			});
			return uri;
		} catch (error) {
			await temporaryFiles.deleteFile(uri);
			throw Object.assign(error, {
				status: Number(error.message.match(STATUS_PATTERN)?.[1]) || null,
			});
		} finally {
			await deactivateKeepAwake(uri);
		}
	},
};
