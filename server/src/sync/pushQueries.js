import { prepareStatement } from '../database/prepareStatement.js';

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
