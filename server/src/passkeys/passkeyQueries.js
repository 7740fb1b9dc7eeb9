const PASSKEY_COLUMNS = `id, name, credential_id AS "credentialId", created_at AS "createdAt",
	last_used_at AS "lastUsedAt"`;

export async function listPasskeys(database, userId) {
	const { rows } = await database.query(
		`SELECT ${PASSKEY_COLUMNS} FROM passkeys WHERE user_id = $1 ORDER BY created_at, id`,
		[userId],
	);
	return rows;
}

/** Returns the new passkey, or null if any user has already registered `credential.id`. */
export async function insertPasskey(database, { userId, name, credential, now }) {
	const { rows } = await database.query(
		`INSERT INTO passkeys (user_id, name, credential_id, public_key, signature_counter, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (credential_id) DO NOTHING
		RETURNING ${PASSKEY_COLUMNS}`,
		[userId, name, credential.id, credential.publicKey, credential.counter, now],
	);
	return rows[0] ?? null;
}

/** Returns `{ id, publicKey, counter, userId }`, or null. */
export async function findCredential(database, credentialId) {
	const { rows } = await database.query(
		`SELECT credential_id AS id, public_key AS "publicKey", signature_counter AS counter,
			user_id AS "userId"
		FROM passkeys WHERE credential_id = $1`,
		[credentialId],
	);
	return rows.length > 0 ? { ...rows[0], counter: Number(rows[0].counter) } : null;
}

export async function recordCredentialUse(database, { credentialId, counter, now }) {
	await database.query(
		`UPDATE passkeys SET signature_counter = greatest(signature_counter, $2), last_used_at = $3
		WHERE credential_id = $1`,
		[credentialId, counter, now],
	);
}

/** Returns whether `userId` had that passkey. */
export async function deletePasskey(database, { passkeyId, userId }) {
	const { rowCount } = await database.query('DELETE FROM passkeys WHERE id = $1 AND user_id = $2', [
		passkeyId,
		userId,
	]);
	return rowCount === 1;
}
