import { subHours } from 'date-fns';
import { deleteBlobRow, listDeletedAttachmentBlobs, listUnlinkedBlobs } from './blobQueries.js';
import { deleteExpiredUploads } from './uploadQueries.js';

/** Longer than the server lets any request last. */
const UPLOAD_EXPIRY_HOURS = 2;

/** The row goes last, so that an interrupted deletion is found again. */
export async function deleteBlob({ pool, blobStore }, blob) {
	await blobStore.deleteBlob(blob);
	await deleteBlobRow(pool, blob);
}

/** Deletes the bytes of the deleted attachments of `spaceId`, or of every space. */
export async function eraseDeletedAttachments(dependencies, spaceId) {
	for (const blob of await listDeletedAttachmentBlobs(dependencies.pool, spaceId)) {
		await deleteBlob(dependencies, blob);
	}
}

/** Deletes what abandoned uploads and stopped server processes left behind. */
export async function deleteUnusedBlobs(dependencies) {
	const { pool, clock } = dependencies;
	const cutoff = subHours(clock.now(), UPLOAD_EXPIRY_HOURS);
	await deleteExpiredUploads(pool, cutoff);
	for (const blob of await listUnlinkedBlobs(pool, cutoff)) await deleteBlob(dependencies, blob);
	await eraseDeletedAttachments(dependencies);
}
