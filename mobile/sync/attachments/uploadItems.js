/** Stored with each item. An item of another version is kept, with its files, but never read. */
export const UPLOAD_FORMAT_VERSION = 1;
export const MAX_RETRY_COUNT = 3;

/** Returns whether `change` goes through the upload queue instead of `POST /sync/push`. */
export function isUpload({ entity, op }) {
	return entity === 'attachment' && op === 'create';
}

/** Returns the upload queue's item for `change`. Its `id` is the attachment's. */
export function buildUploadItem(change) {
	return {
		formatVersion: UPLOAD_FORMAT_VERSION,
		id: change.entityId,
		spaceId: change.spaceId,
		patientId: change.payload.patientId,
		change,
		failureCount: 0,
		/** Once announced, the server may hold the attachment even if no answer came back. */
		isAnnounced: false,
		isStored: false,
		isRenamed: false,
		deletedAt: null,
	};
}

export function isUnsent({ isStored, deletedAt }) {
	return !isStored && !deletedAt;
}

export function hasFailed({ failureCount }) {
	return failureCount > MAX_RETRY_COUNT;
}
