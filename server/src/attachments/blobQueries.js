const BLOB_COLUMNS = 'blob.space_id AS "spaceId", storage_key AS "storageKey", sha256';

export async function insertBlob(database, { spaceId, now }) {
	const { rows } = await database.query(
		`INSERT INTO attachment_blobs AS blob (space_id, created_at) VALUES ($1, $2)
		RETURNING ${BLOB_COLUMNS}`,
		[spaceId, now],
	);
	return rows[0];
}

export async function linkBlob(database, { spaceId, storageKey, sha256 }, attachmentId) {
	const { rowCount } = await database.query(
		`UPDATE attachment_blobs SET attachment_id = $3, sha256 = $4
		WHERE space_id = $1 AND storage_key = $2`,
		[spaceId, storageKey, attachmentId, sha256],
	);
	if (rowCount === 0) throw new Error(`Blob ${storageKey} was deleted before it was linked`);
}

/** Returns the attachment's blob in one of the user's spaces: `spaceId` if given, else the first. */
export async function findBlob(database, { attachmentId, userId, spaceId }) {
	const { rows } = await database.query(
		`SELECT ${BLOB_COLUMNS} FROM attachment_blobs AS blob JOIN memberships USING (space_id)
		WHERE attachment_id = $1 AND user_id = $2 AND space_id = coalesce($3, space_id)
		ORDER BY blob.created_at LIMIT 1`,
		[attachmentId, userId, spaceId],
	);
	return rows[0];
}

export async function isBlobLinked(database, { spaceId, storageKey }) {
	// The row lock waits for a commit that is still in progress.
	const { rows } = await database.query(
		'SELECT attachment_id FROM attachment_blobs WHERE space_id = $1 AND storage_key = $2 FOR SHARE',
		[spaceId, storageKey],
	);
	return Boolean(rows[0]?.attachment_id);
}

export async function listUnlinkedBlobs(database, createdBefore) {
	const { rows } = await database.query(
		`SELECT ${BLOB_COLUMNS} FROM attachment_blobs AS blob
		WHERE attachment_id IS NULL AND created_at < $1`,
		[createdBefore],
	);
	return rows;
}

/** Without `spaceId`, searches every space. */
export async function listDeletedAttachmentBlobs(database, spaceId) {
	const { rows } = await database.query(
		`SELECT ${BLOB_COLUMNS} FROM attachment_blobs AS blob
		JOIN attachments ON (attachments.space_id, attachments.id) = (blob.space_id, attachment_id)
		WHERE deleted_at IS NOT NULL AND ($1::uuid IS NULL OR attachments.space_id = $1)`,
		[spaceId],
	);
	return rows;
}

export async function deleteBlobRow(database, { spaceId, storageKey }) {
	await database.query('DELETE FROM attachment_blobs WHERE space_id = $1 AND storage_key = $2', [
		spaceId,
		storageKey,
	]);
}
