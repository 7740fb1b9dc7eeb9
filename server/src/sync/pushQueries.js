import { prepareStatement } from '../database/prepareStatement.js';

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

export async function findOutcomes(database, spaceId, changeIds) {
	const { rows } = await database.query(
		prepareStatement(`SELECT change_id AS "changeId", status, error FROM change_outcomes
		WHERE space_id = $1 AND change_id = ANY($2)`),
		[spaceId, changeIds],
	);
	return rows.map((outcome) => ({ ...outcome, error: outcome.error ?? undefined }));
}

export async function insertOutcomes(database, spaceId, outcomes) {
	await database.query(
		prepareStatement(`INSERT INTO change_outcomes (space_id, change_id, status, error)
		SELECT $1, "changeId", status, error
		FROM jsonb_to_recordset($2) AS outcome("changeId" uuid, status text, error jsonb)`),
		[spaceId, JSON.stringify(outcomes)],
	);
}
