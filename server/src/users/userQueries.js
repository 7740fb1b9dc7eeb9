export const USER_COLUMNS = `users.id, users.email, users.display_name AS "displayName",
	users.profession, users.created_at AS "createdAt"`;

export async function findOrCreateUser(database, email) {
	// Unlike DO NOTHING, DO UPDATE returns the existing row.
	const { rows } = await database.query(
		`INSERT INTO users (email) VALUES ($1)
		ON CONFLICT (email) DO UPDATE SET display_name = users.display_name
		RETURNING ${USER_COLUMNS}`,
		[email],
	);
	return rows[0];
}

export async function findUser(database, userId) {
	const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [
		userId,
	]);
	return rows[0] ?? null;
}

/** Returns the updated user. An omitted field keeps its value. */
export async function updateProfile(database, userId, { displayName, profession }) {
	const { rows } = await database.query(
		`UPDATE users
		SET display_name = coalesce($2, display_name), profession = coalesce($3, profession)
		WHERE id = $1
		RETURNING ${USER_COLUMNS}`,
		[userId, displayName, profession],
	);
	return rows[0];
}

/** Serialises the transactions that check a per-user limit. */
export async function lockUser(client, userId) {
	await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Foreign keys remove the rest of the user's data. Invitations and codes hold only the address. */
export async function deleteUser(database, { id, email }) {
	await database.query('DELETE FROM invitations WHERE email = $1', [email]);
	await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
	await database.query('DELETE FROM users WHERE id = $1', [id]);
}
