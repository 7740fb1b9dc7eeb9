import { getErasureCutoff } from '@curvalis/domain/sync/patientRestore';

/** Deletes each expired space in its own transaction. Foreign keys cascade to all that it holds. */
export async function eraseExpiredSpaces({ pool, clock, logger }) {
	const cutoff = getErasureCutoff(clock.now().toISOString());
	const { rows } = await pool.query('SELECT id FROM spaces WHERE deleted_at < $1', [cutoff]);
	for (const { id: spaceId } of rows) {
		await pool.query('DELETE FROM spaces WHERE id = $1', [spaceId]);
		logger.info({ spaceId }, 'space erased');
	}
}
