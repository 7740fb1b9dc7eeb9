import { listHistoryFields } from '@curvalis/domain/history/revisions';
import pick from 'lodash/pick.js';
import { HttpError } from '../http/HttpError.js';
import { requireMembership } from '../members/spaceAccess.js';
import { findRecord } from '../records/recordQueries.js';
import { listRevisions } from './revisionQueries.js';

export const HISTORY_PAGE_SIZE = 20;

/** Returns the record, unless it is missing or belongs to a deleted patient. */
async function findReachableRecord(database, { spaceId, entity, entityId }) {
	const record = await findRecord(database, spaceId, entity, entityId);
	if (!record?.patientId) return record;
	const patient = await findRecord(database, spaceId, 'patient', record.patientId);
	return patient.deletedAt ? undefined : record;
}

/** The revisions left out between `previous` and `revision` changed none of `fields`. */
function formatRevision(revision, previous, fields) {
	const { action, authorId, authorName, writtenAt, receivedAt, content } = revision;
	const changedFields = fields.filter((field) => revision.changedFields?.includes(field));
	return {
		action,
		authorId,
		authorName,
		writtenAt,
		receivedAt,
		values: pick(content, fields),
		previousValues: previous ? pick(previous.content, changedFields) : {},
	};
}

/**
 * Returns `{ revisions, nextCursor }` as `userId` may see them. A hidden or deleted record is a
 * 404, like one that does not exist.
 */
export async function readHistory(pool, { spaceId, userId, entity, entityId, cursor }) {
	const membership = await requireMembership(pool, { spaceId, userId });
	const record = await findReachableRecord(pool, { spaceId, entity, entityId });
	const fields = record ? listHistoryFields(membership, entity, record) : [];
	if (fields.length === 0) {
		throw new HttpError(404, 'not_found', `The user can view no ${entity} ${entityId}`);
	}

	// The extra row holds the previous values of the page's last revision.
	const limit = HISTORY_PAGE_SIZE + 1;
	const rows = await listRevisions(pool, { entity, record, fields, beforeVersion: cursor, limit });
	const pageRows = rows.slice(0, HISTORY_PAGE_SIZE);
	return {
		revisions: pageRows.map((row, index) => formatRevision(row, rows[index + 1], fields)),
		nextCursor: rows.length === limit ? pageRows.at(-1).version : null,
	};
}
