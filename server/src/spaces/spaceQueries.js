/** Returns the spaces that `userId` is a member of, with that member's role and permissions. */
export async function listSpaces(database, userId) {
	const { rows } = await database.query(
		`SELECT spaces.id, spaces.name, own_membership.role, own_membership.permissions,
			(
				EXISTS (SELECT FROM premium_users WHERE user_id = spaces.owner_id)
				OR NOT EXISTS (
					SELECT FROM spaces AS older
					WHERE older.owner_id = spaces.owner_id AND older.deleted_at IS NULL
						AND (older.owned_since, older.id) < (spaces.owned_since, spaces.id)
				)
			) AS "isWritable",
			EXISTS (
				SELECT FROM premium_users WHERE user_id IN ($1, spaces.owner_id)
			) AS "canUseCustomTemplates",
			(
				SELECT json_agg(
					json_build_object(
						'userId', users.id, 'displayName', users.display_name,
						'profession', users.profession, 'role', memberships.role
					) ORDER BY memberships.created_at, users.id
				)
				FROM memberships JOIN users ON users.id = memberships.user_id
				WHERE memberships.space_id = spaces.id
			) AS members
		FROM memberships AS own_membership JOIN spaces ON spaces.id = own_membership.space_id
		WHERE own_membership.user_id = $1 AND spaces.deleted_at IS NULL
		ORDER BY lower(spaces.name), spaces.id`,
		[userId],
	);
	return rows.map((space) => ({ ...space, memberCount: space.members.length }));
}

/** Returns the space as `listSpaces` gives it to `userId`. */
export async function findSpace(database, { spaceId, userId }) {
	const spaces = await listSpaces(database, userId);
	return spaces.find((space) => space.id === spaceId);
}

export async function countOwnedSpaces(database, userId) {
	const { rows } = await database.query(
		'SELECT count(*)::integer FROM spaces WHERE owner_id = $1 AND deleted_at IS NULL',
		[userId],
	);
	return rows[0].count;
}

/** Inserts a space and its sync counter, and returns the space's id. */
export async function insertSpace(database, { name, ownerId }) {
	const { rows } = await database.query(
		`WITH space AS (INSERT INTO spaces (name, owner_id) VALUES ($1, $2) RETURNING id)
		INSERT INTO space_counters (space_id) SELECT id FROM space RETURNING space_id`,
		[name, ownerId],
	);
	return rows[0].space_id;
}

export async function setSpaceName(database, { spaceId, name }) {
	await database.query('UPDATE spaces SET name = $2 WHERE id = $1', [spaceId, name]);
}

export async function markSpaceDeleted(database, { spaceId, now }) {
	await database.query('UPDATE spaces SET deleted_at = $2 WHERE id = $1', [spaceId, now]);
}

/** Returns the id of the previous owner. */
export async function replaceOwner(database, { spaceId, userId }) {
	const { rows } = await database.query('SELECT owner_id FROM spaces WHERE id = $1', [spaceId]);
	await database.query('UPDATE spaces SET owner_id = $2, owned_since = now() WHERE id = $1', [
		spaceId,
		userId,
	]);
	return rows[0].owner_id;
}
