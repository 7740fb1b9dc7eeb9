import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { prepareStatement } from '../database/prepareStatement.js';
import { notifySpaceChanged } from '../sync/notifications.js';
import { upsertRecords } from './recordQueries.js';

/**
 * Locks the space's counter until the transaction ends, and returns its value. Writers of a space
 * therefore commit in counter order, which is what lets a pull resume from a single number.
 */
export async function lockSpaceCounter(client, spaceId) {
	const { rows } = await client.query(
		prepareStatement('SELECT value FROM space_counters WHERE space_id = $1 FOR UPDATE'),
		[spaceId],
	);
	return Number(rows[0].value);
}

/** Stores `changedRecords` (entity -> array) and the locked `counter`, and notifies waiting pulls. */
export async function writeSpaceRecords(client, spaceId, { changedRecords, counter }) {
	const entities = ENTITY_NAMES.filter((entity) => changedRecords[entity]?.length > 0);
	if (entities.length === 0) return;

	for (const entity of entities) await upsertRecords(client, entity, changedRecords[entity]);
	await client.query(prepareStatement('UPDATE space_counters SET value = $2 WHERE space_id = $1'), [
		spaceId,
		counter,
	]);
	await notifySpaceChanged(client, spaceId);
}
