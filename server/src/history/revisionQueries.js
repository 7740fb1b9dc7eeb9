import { prepareStatement } from '../database/prepareStatement.js';

/** Stores `revisions`, as `describeRevision` returns them, with one statement. */
export async function insertRevisions(database, { spaceId, authorId }, revisions) {
	if (revisions.length === 0) return;
	await database.query(
		prepareStatement(`INSERT INTO record_revisions (
			space_id, author_id, author_name, patient_id, entity, entity_id, version, action, written_at,
			changed_fields, content
		)
		SELECT $1, $2, (SELECT display_name FROM users WHERE id = $2), revision.*
		FROM jsonb_to_recordset($3) AS revision(
			"patientId" uuid, entity text, "entityId" uuid, version bigint, action text,
			"writtenAt" timestamptz, "changedFields" text[], content jsonb
		)`),
		[spaceId, authorId, JSON.stringify(revisions)],
	);
}

/** Returns a record's revisions, newest first, without the updates that changed none of `fields`. */
export async function listRevisions(database, { entity, record, fields, beforeVersion, limit }) {
	const { rows } = await database.query(
		`SELECT version, action, author_id AS "authorId", author_name AS "authorName",
			written_at AS "writtenAt", received_at AS "receivedAt", changed_fields AS "changedFields",
			content
		FROM record_revisions
		WHERE space_id = $1 AND patient_id = $2 AND entity_id = $3 AND entity = $4
			AND (changed_fields IS NULL OR changed_fields && $5)
			AND ($6::bigint IS NULL OR version < $6)
		ORDER BY version DESC LIMIT $7`,
		[
			record.spaceId,
			record.patientId ?? record.id,
			record.id,
			entity,
			fields,
			beforeVersion,
			limit,
		],
	);
	return rows;
}
