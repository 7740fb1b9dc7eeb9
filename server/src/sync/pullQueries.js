import { ENTITIES, ENTITY_NAMES } from '@curvalis/domain/entities';
import { RECORD_TABLES } from '../records/recordTables.js';

const VERSION_RANGE = 'record.space_id = $1 AND record.version > $2 AND record.version <= $3';

// Tombstones are always sent, because restoring a patient does not renumber them.
const TOMBSTONE_OR_ACTIVE_PATIENT = `(
	record.deleted_at IS NOT NULL OR record.patient_id NOT IN (
		SELECT id FROM patients WHERE space_id = $1 AND deleted_at IS NOT NULL
	)
)`;

/** Returns a Map from each of the user's space ids to `{ epoch, counter }`. */
export async function getSyncStates(database, userId) {
	const { rows } = await database.query(
		`SELECT space_id, sync_epoch, value FROM memberships JOIN space_counters USING (space_id)
		WHERE user_id = $1`,
		[userId],
	);
	return new Map(
		rows.map((row) => [row.space_id, { epoch: row.sync_epoch, counter: Number(row.value) }]),
	);
}

/** Returns the entities that have a record with a version in (`afterVersion`, `toVersion`]. */
export async function listChangedEntities(database, { spaceId, afterVersion, toVersion }) {
	const checks = ENTITY_NAMES.map(
		(entity) =>
			`EXISTS (SELECT FROM ${RECORD_TABLES[entity].name} AS record WHERE ${VERSION_RANGE}) AS "${entity}"`,
	);
	const { rows } = await database.query(`SELECT ${checks.join(', ')}`, [
		spaceId,
		afterVersion,
		toVersion,
	]);
	return ENTITY_NAMES.filter((entity) => rows[0][entity]);
}

/**
 * Measures the first records of a version range, up to the one that uses up `budget`.
 * Returns their `{ recordCount, jsonLength, lastVersion }`.
 */
export async function measureRange(database, entity, { spaceId, afterVersion, toVersion }, budget) {
	const { rows } = await database.query(
		`SELECT count(*)::integer AS "recordCount",
			coalesce(sum(json_length), 0)::integer AS "jsonLength",
			coalesce(max(version), $2)::double precision AS "lastVersion"
		FROM (
			SELECT version, json_length, sum(json_length) OVER (ORDER BY version) AS running_length
			FROM ${RECORD_TABLES[entity].name} AS record
			WHERE ${VERSION_RANGE} ORDER BY version LIMIT $4
		) AS candidate
		WHERE running_length - json_length < $5`,
		[spaceId, afterVersion, toVersion, budget.recordCount, budget.jsonLength],
	);
	return rows[0];
}

/** Returns the records of a version range in version order, without deleted patients' children. */
export async function listRecordsInRange(database, entity, { spaceId, afterVersion, toVersion }) {
	const { name, selectList, convertToRecord } = RECORD_TABLES[entity];
	const conditions = ENTITIES[entity].isPatientChild
		? [VERSION_RANGE, TOMBSTONE_OR_ACTIVE_PATIENT]
		: [VERSION_RANGE];
	const { rows } = await database.query(
		`SELECT ${selectList} FROM ${name} AS record
		WHERE ${conditions.join(' AND ')} ORDER BY record.version`,
		[spaceId, afterVersion, toVersion],
	);
	return rows.map(convertToRecord);
}
