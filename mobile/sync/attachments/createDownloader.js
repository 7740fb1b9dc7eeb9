import { downloadBytes } from '../../api/attachmentsApi.js';
import { getFileId } from '../../storage/attachmentFileNames.js';
import { createMutex } from '../../storage/createMutex.js';

/** Returns the operations that bring attachments' files from the server into encrypted storage. */
export function createDownloader({ services, api, files, runExclusive, closeSignal }) {
	const activeDownloads = new Map();
	const prefetchStack = [];
	const runPrefetch = createMutex();

	async function fetchFiles(attachment) {
		const options = { adapter: services.transferAdapter, signal: closeSignal };
		const bytes = await downloadBytes(api, attachment, options);
		const thumbnail = await files.createThumbnail(attachment, bytes);
		await runExclusive(async () => {
			await files.writeFiles(attachment, { bytes, thumbnail });
			// The record may have been purged during the download.
			await files.deleteUnusedFiles();
		});
	}

	/** Calls for the same attachment share one request. */
	function downloadFile(attachment) {
		const fileId = getFileId(attachment);
		if (!activeDownloads.has(fileId)) {
			const download = fetchFiles(attachment).finally(() => activeDownloads.delete(fileId));
			activeDownloads.set(fileId, download);
		}
		return activeDownloads.get(fileId);
	}

	async function downloadIfMissing(attachment) {
		if (!files.hasFile(attachment)) await downloadFile(attachment);
	}

	return {
		downloadFile,
		downloadIfMissing,

		/**
		 * Downloads the missing files one at a time, ahead of those requested earlier. Never rejects:
		 * opening a file that is still missing downloads it again and shows the error.
		 */
		async prefetchFiles(attachments) {
			const missingAttachments = attachments.filter((attachment) => !files.hasFile(attachment));
			prefetchStack.push(...[...missingAttachments].reverse());
			const downloadNext = () => runPrefetch(() => downloadIfMissing(prefetchStack.pop()));
			await Promise.allSettled(missingAttachments.map(downloadNext));
		},
	};
}
