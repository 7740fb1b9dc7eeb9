import { announceAttachment, uploadBytes } from '../../api/attachmentsApi.js';
import { getOriginalName } from '../../storage/attachmentFileNames.js';
import { isConnected, isConnectionError } from './connection.js';
import { isUnsent } from './uploadItems.js';

/** Errors that another attempt would repeat. */
const REJECTION_CODES = [
	'already_exists',
	'file_unreadable',
	'forbidden',
	'not_found',
	'patient_deleted',
	'payload_too_large',
	'unsupported_media_type',
	'validation_failed',
];

/** Returns `attemptUpload(id)`, which makes one attempt and stores its outcome in the queue. */
export function createUploader(context) {
	const { services, api, storage, stores, uploads, uploadQueue, runExclusive } = context;
	const updateItem = (id, fields) => runExclusive(() => uploadQueue.updateItem(id, fields));

	async function sendItem(item, signal) {
		const { id, spaceId, change } = item;
		const metadata = { ...change.payload, id, spaceId, createdAt: change.createdAt };
		const { attachment, uploadUrl } = await announceAttachment(api, metadata, { signal });
		if (attachment.deletedAt) return runExclusive(() => uploads.removeItems([id]));

		await updateItem(id, { isAnnounced: true });
		if (attachment.uploadState !== 'stored') {
			const bytes = await storage.files.readBytes(getOriginalName(item));
			const onUploadProgress = ({ loaded }) =>
				stores.uploads.setState({ progress: loaded / bytes.length });
			const options = { adapter: services.transferAdapter, signal, onUploadProgress };
			await uploadBytes(api, { uploadUrl, mime: metadata.mime, bytes }, options);
		}
		return updateItem(id, { isStored: true });
	}

	async function recordFailure({ id, failureCount }, error) {
		if (REJECTION_CODES.includes(error.code)) {
			await runExclusive(() => uploadQueue.rejectItem(id, error.code));
			return;
		}
		// A sync shows whether the connection is down, or only this upload fails.
		if (isConnectionError(error)) await context.syncNow();
		if (isConnected(stores.sync.getState())) {
			await updateItem(id, { failureCount: failureCount + 1 });
		}
	}

	return async function attemptUpload(id) {
		const item = uploads.getItem(id);
		const controller = new AbortController();
		const cancelUpload = () => controller.abort();
		context.closeSignal.addEventListener('abort', cancelUpload);
		const unsubscribe = stores.uploads.subscribe(() => {
			const currentItem = uploads.getItem(id);
			if (!currentItem || !isUnsent(currentItem)) cancelUpload();
		});

		stores.uploads.setState({ activeId: id, progress: 0 });
		try {
			await sendItem(item, controller.signal);
		} catch (error) {
			if (!controller.signal.aborted) await recordFailure(item, error);
		} finally {
			unsubscribe();
			context.closeSignal.removeEventListener('abort', cancelUpload);
			stores.uploads.setState({ activeId: null });
		}
	};
}
