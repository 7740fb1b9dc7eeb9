import { prepareStatement } from '../database/prepareStatement.js';
import { RECORD_TABLES } from './recordTables.js';

/**
 * Returns the space's records of `entity` in which any column of `idsByColumn` holds one of the ids
 * listed for it. The column names go into the SQL, so they must be constants.
 */
export async function findRecords(database, spaceId, entity, idsByColumn) {
	const filters = Object.entries(idsByColumn).filter(([, ids]) => ids.length > 0);
	if (filters.length === 0) return [];

	const { name, selectList, convertToRecord } = RECORD_TABLES[entity];
	const conditions = filters.map(([column], index) => `${column} = ANY($${index + 2})`);
	const { rows } = await database.query(
		`SELECT ${selectList} FROM ${name} WHERE space_id = $1 AND (${conditions.join(' OR ')})`,
		[spaceId, ...filters.map(([, ids]) => [...new Set(ids)])],
	);
	return rows.map(convertToRecord);
}

export async function findRecord(database, spaceId, entity, id) {
	const [record] = await findRecords(database, spaceId, entity, { id: [id] });
	return record;
}

/** Inserts or replaces `records` with one statement. */
export async function upsertRecords(database, entity, records) {
	const { name, columns, convertToRow } = RECORD_TABLES[entity];
	const columnList = columns.join(', ');
	const excludedList = columns.map((column) => `excluded.${column}`).join(', ');
	await database.query(
		prepareStatement(`INSERT INTO ${name} (${columnList})
		SELECT ${columnList} FROM jsonb_populate_recordset(NULL::${name}, $1)
		ON CONFLICT (space_id, id) DO UPDATE SET (${columnList}) = (${excludedList})`),
		[JSON.stringify(records.map(convertToRow))],
	);
}

export async function listPatientIds(database, { spaceId, afterId, limit }) {
	const { rows } = await database.query(
		'SELECT id FROM patients WHERE space_id = $1 AND id > $2 ORDER BY id LIMIT $3',
		[spaceId, afterId, limit],
	);
	return rows.map(({ id }) => id);
}
