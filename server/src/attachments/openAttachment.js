import { canViewRecord } from '@curvalis/domain/permissions/filterRecord';
import { HttpError } from '../http/HttpError.js';
import { requireMembership } from '../members/spaceAccess.js';
import { findRecord } from '../records/recordQueries.js';
import { findBlob } from './blobQueries.js';

/**
 * Returns `{ attachment, chunks }` if `userId` may view the attachment. One in a space of other
 * users is a 404, like one that does not exist.
 */
export async function openAttachment({ pool, blobStore }, { attachmentId, userId, spaceId }) {
	const notFoundError = new HttpError(404, 'not_found', `Attachment ${attachmentId} is not stored`);
	const blob = await findBlob(pool, { attachmentId, userId, spaceId });
	if (!blob) throw notFoundError;

	const membership = await requireMembership(pool, { spaceId: blob.spaceId, userId });
	const attachment = await findRecord(pool, blob.spaceId, 'attachment', attachmentId);
	if (!canViewRecord(membership, 'attachment', attachment)) {
		throw new HttpError(403, 'forbidden', `The user cannot view attachment ${attachmentId}`);
	}
	const patient = await findRecord(pool, blob.spaceId, 'patient', attachment.patientId);
	if (attachment.deletedAt || patient.deletedAt) throw notFoundError;
	return { attachment, chunks: blobStore.readBlob(blob, attachment.sizeBytes) };
}
