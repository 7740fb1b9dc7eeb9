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

export async function insertMembership(database, { spaceId, userId, role, permissions }) {
	await database.query(
		'INSERT INTO memberships (space_id, user_id, role, permissions) VALUES ($1, $2, $3, $4)',
		[spaceId, userId, role, JSON.stringify(permissions)],
	);
}
