import { canViewRecord } from '@curvalis/domain/permissions/filterRecord';
import { canEdit } from '@curvalis/domain/permissions/permissions';
import { HttpError } from '../http/HttpError.js';
import { requireMembership } from '../members/spaceAccess.js';
import { findRecord } from '../records/recordQueries.js';

export async function requireDocumentEditor(database, { spaceId, authorId }) {
	const membership = await requireMembership(database, { spaceId, userId: authorId });
	if (!canEdit(membership, 'documents')) {
		throw new HttpError(403, 'forbidden', `The user cannot edit documents in space ${spaceId}`);
	}
	return membership;
}

async function checkPatientIsActive(database, { spaceId, patientId }) {
	const patient = await findRecord(database, spaceId, 'patient', patientId);
	if (!patient) throw new HttpError(404, 'not_found', `Patient ${patientId} is not in this space`);
	if (patient.deletedAt) {
		throw new HttpError(409, 'patient_deleted', `Patient ${patientId} is deleted`);
	}
}

/**
 * Throws unless its author may add `upload`. Returns `{ membership, attachment }`, where
 * `attachment` is the record if that author has already stored it.
 */
export async function authorizeUpload(database, upload) {
	const membership = await requireDocumentEditor(database, upload);
	const attachment = await findRecord(database, upload.spaceId, 'attachment', upload.id);
	if (attachment && attachment.authorId !== upload.authorId) {
		throw new HttpError(409, 'already_exists', `Attachment ${upload.id} has another author`);
	}
	if (!canViewRecord(membership, 'attachment', attachment ?? upload)) {
		throw new HttpError(403, 'forbidden', 'The user cannot view every one of sourceSections');
	}
	await checkPatientIsActive(database, attachment ?? upload);
	return { membership, attachment };
}
