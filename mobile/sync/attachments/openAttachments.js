import { getOriginalName, getThumbnailName } from '../../storage/attachmentFileNames.js';
import { createMutex } from '../../storage/createMutex.js';
import { createAttachmentActions } from './createAttachmentActions.js';
import { createDownloader } from './createDownloader.js';
import { createPullObserver } from './createPullObserver.js';
import { createUploader } from './createUploader.js';
import { createUploadQueue } from './createUploadQueue.js';
import { createUploadScheduler } from './createUploadScheduler.js';
import { loadAttachmentFiles } from './loadAttachmentFiles.js';
import { buildUploadItem } from './uploadItems.js';

/** Returns everything that one account does with the files of attachments. */
export async function openAttachments(accountContext) {
	const { storage, stores, cache, uploads } = accountContext;
	const closeController = new AbortController();
	// A file is written before its queue item, so a purge must never run between the two.
	const runExclusive = createMutex();
	const files = await loadAttachmentFiles(accountContext);
	const uploadQueue = createUploadQueue({ ...accountContext, files });
	const closeSignal = closeController.signal;
	const context = { ...accountContext, files, uploadQueue, runExclusive, closeSignal };
	const downloader = createDownloader(context);
	const attemptUpload = createUploader(context);
	const scheduler = createUploadScheduler({ stores, attemptUpload });

	async function readOriginal(attachment, readFile) {
		await downloader.downloadIfMissing(attachment);
		try {
			return await readFile(getOriginalName(attachment));
		} catch (error) {
			// A damaged copy can be replaced only if the server has the attachment.
			if (!cache.getCollection(attachment.spaceId, 'attachment').getRecord(attachment.id)) {
				throw error;
			}
			await downloader.downloadFile(attachment);
			return readFile(getOriginalName(attachment));
		}
	}

	return {
		attemptUpload,
		start: scheduler.start,
		observePull: createPullObserver(context),
		prefetchFiles: downloader.prefetchFiles,
		getRecordActions: (spaceId) => createAttachmentActions(context, spaceId),

		/** Both download the file first if the device does not have it. */
		readBytes: (attachment) => readOriginal(attachment, storage.files.readBytes),
		readBase64: (attachment) => readOriginal(attachment, storage.files.readBase64),
		readThumbnailBase64: (attachment) => storage.files.readBase64(getThumbnailName(attachment)),

		retryUpload: (id) => runExclusive(() => uploadQueue.updateItem(id, { failureCount: 0 })),
		deleteUnusedFiles: () => runExclusive(files.deleteUnusedFiles),

		/** Queues a change from "Not sent", whose files are already stored. */
		requeueUpload: (change) =>
			runExclusive(() => uploads.putItems([{ ...buildUploadItem(change), isAnnounced: true }])),

		/** Cancels the transfers, and resolves once the changes in progress have ended. */
		close() {
			scheduler.stop();
			closeController.abort();
			return runExclusive(storage.files.close);
		},
	};
}
