import { canViewRecord } from '@curvalis/domain/permissions/filterRecord';
import { canEdit } from '@curvalis/domain/permissions/permissions';
import { HttpError } from '../http/HttpError.js';
import { requireMembership } from '../members/spaceAccess.js';
import { findRecords } from '../records/recordQueries.js';

export async function findAttachment(database, { spaceId, id }) {
	const [attachment] = await findRecords(database, spaceId, 'attachment', { id: [id] });
	return attachment;
}

export async function requireDocumentEditor(database, { spaceId, authorId }) {
	const membership = await requireMembership(database, { spaceId, userId: authorId });
	if (!canEdit(membership, 'documents')) {
		throw new HttpError(403, 'forbidden', `The user cannot edit documents in space ${spaceId}`);
	}
	return membership;
}

async function requireActivePatient(database, { spaceId, patientId }) {
	const [patient] = await findRecords(database, spaceId, 'patient', { id: [patientId] });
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
	const attachment = await findAttachment(database, upload);
	if (attachment && attachment.authorId !== upload.authorId) {
		throw new HttpError(409, 'already_exists', `Attachment ${upload.id} has another author`);
	}
	if (!canViewRecord(membership, 'attachment', attachment ?? upload)) {
		throw new HttpError(403, 'forbidden', 'The user cannot view every one of sourceSections');
	}
	await requireActivePatient(database, attachment ?? upload);
	return { membership, attachment };
}
