import { prepareStatement } from '../database/prepareStatement.js';
import { withTransaction } from '../database/withTransaction.js';

/**
 * Makes every device pull its spaces again after a database restore, and returns the number of
 * spaces. The highest version assigned before the restore is unknown, so each counter jumps to
 * the Unix time in ms, which no counter reaches by writes. The skipped range is recorded as lost.
 */
export function resetSyncAfterRestore(pool) {
	return withTransaction(pool, async (client) => {
		const { rowCount } = await client.query(
			`WITH lost_range AS (
				INSERT INTO lost_versions (space_id, after_version, to_version)
				SELECT space_id, value, greatest(value + 1, (extract(epoch FROM now()) * 1000)::bigint)
				FROM space_counters FOR UPDATE
				RETURNING space_id, to_version
			)
			UPDATE space_counters SET value = to_version
			FROM lost_range WHERE lost_range.space_id = space_counters.space_id`,
		);
		await client.query('UPDATE memberships SET sync_epoch = gen_random_uuid()');
		return rowCount;
	});
}

/** Returns the lost ranges of the user's spaces, or undefined when there is none. */
export async function findLostVersions(database, userId) {
	const { rows } = await database.query(
		prepareStatement(`SELECT space_id AS "spaceId", after_version::double precision AS "afterVersion",
			to_version::double precision AS "toVersion"
		FROM lost_versions JOIN memberships USING (space_id) WHERE user_id = $1`),
		[userId],
	);
	return rows.length > 0 ? rows : undefined;
}
