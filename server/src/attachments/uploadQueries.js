const UPLOAD_COLUMNS = `id, space_id AS "spaceId", author_id AS "authorId",
	patient_id AS "patientId", kind, title, mime, size_bytes AS "sizeBytes",
	source_sections AS "sourceSections", created_at AS "createdAt"`;

/** Announcing the same upload again keeps its first metadata and restarts its expiry. */
export async function insertUpload(database, upload, now) {
	const { rows } = await database.query(
		`INSERT INTO attachment_uploads (space_id, id, author_id, patient_id, kind, title, mime,
			size_bytes, source_sections, created_at, announced_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
		ON CONFLICT (space_id, id, author_id) DO UPDATE SET announced_at = excluded.announced_at
		RETURNING ${UPLOAD_COLUMNS}`,
		[
			upload.spaceId,
			upload.id,
			upload.authorId,
			upload.patientId,
			upload.kind,
			upload.title,
			upload.mime,
			upload.sizeBytes,
			upload.sourceSections,
			upload.createdAt ?? now,
			now,
		],
	);
	return rows[0];
}

export async function findUpload(database, { spaceId, id, authorId }) {
	const { rows } = await database.query(
		`SELECT ${UPLOAD_COLUMNS} FROM attachment_uploads
		WHERE space_id = $1 AND id = $2 AND author_id = $3`,
		[spaceId, id, authorId],
	);
	return rows[0];
}

export async function deleteUpload(database, { spaceId, id }) {
	await database.query('DELETE FROM attachment_uploads WHERE space_id = $1 AND id = $2', [
		spaceId,
		id,
	]);
}

export async function deleteExpiredUploads(database, announcedBefore) {
	await database.query('DELETE FROM attachment_uploads WHERE announced_at < $1', [announcedBefore]);
}
