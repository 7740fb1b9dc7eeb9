import { getEffectivePermissions } from '@curvalis/domain/permissions/permissions';
import { prepareStatement } from '../database/prepareStatement.js';

const SELECT_MEMBERS = `SELECT users.id AS "userId", users.email, users.display_name AS "displayName",
		users.profession, role, permissions, has_ownership_offer AS "hasOwnershipOffer"
	FROM memberships JOIN users ON users.id = memberships.user_id`;

export async function listMembers(database, spaceId) {
	const { rows } = await database.query(
		`${SELECT_MEMBERS} WHERE space_id = $1 ORDER BY memberships.created_at, users.id`,
		[spaceId],
	);
	return rows;
}

export async function findMember(database, { spaceId, userId }) {
	const { rows } = await database.query(`${SELECT_MEMBERS} WHERE space_id = $1 AND user_id = $2`, [
		spaceId,
		userId,
	]);
	return rows[0];
}

export async function findMemberByEmail(database, { spaceId, email }) {
	const { rows } = await database.query(`${SELECT_MEMBERS} WHERE space_id = $1 AND email = $2`, [
		spaceId,
		email,
	]);
	return rows[0];
}

/** Returns the user's memberships among `spaceIds`, leaving out deleted spaces. */
export async function findMemberships(database, userId, spaceIds) {
	const { rows } = await database.query(
		prepareStatement(`SELECT space_id AS "spaceId", role, permissions
		FROM memberships JOIN spaces ON spaces.id = memberships.space_id
		WHERE user_id = $1 AND space_id = ANY($2) AND spaces.deleted_at IS NULL`),
		[userId, spaceIds],
	);
	return rows;
}

export async function insertMembership(database, { spaceId, userId, role, permissions }) {
	await database.query(
		'INSERT INTO memberships (space_id, user_id, role, permissions) VALUES ($1, $2, $3, $4)',
		[spaceId, userId, role, JSON.stringify(permissions)],
	);
}

/** Returns whether the access differed. The new epoch makes the member's devices pull from zero. */
export async function setMemberAccess(database, { spaceId, userId, role, permissions }) {
	const { rowCount } = await database.query(
		`UPDATE memberships SET role = $3, permissions = $4, sync_epoch = gen_random_uuid()
		WHERE space_id = $1 AND user_id = $2 AND (role <> $3 OR permissions <> $4)`,
		[spaceId, userId, role, JSON.stringify(getEffectivePermissions({ role, permissions }))],
	);
	return rowCount > 0;
}

export async function deleteMembership(database, { spaceId, userId }) {
	await database.query('DELETE FROM memberships WHERE space_id = $1 AND user_id = $2', [
		spaceId,
		userId,
	]);
}

/** Gives the space's one ownership offer to `userId`, or to nobody when that is null. */
export async function setOwnershipOffer(database, { spaceId, userId }) {
	await database.query(
		`UPDATE memberships SET has_ownership_offer = (user_id IS NOT DISTINCT FROM $2)
		WHERE space_id = $1`,
		[spaceId, userId],
	);
}

export async function listOwnershipOffers(database, userId) {
	const { rows } = await database.query(
		`SELECT spaces.id AS "spaceId", spaces.name AS "spaceName", users.display_name AS "ownerName",
			users.email AS "ownerEmail"
		FROM memberships
			JOIN spaces ON spaces.id = memberships.space_id
			JOIN users ON users.id = spaces.owner_id
		WHERE memberships.user_id = $1 AND has_ownership_offer AND spaces.deleted_at IS NULL
		ORDER BY lower(spaces.name), spaces.id`,
		[userId],
	);
	return rows;
}
