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
