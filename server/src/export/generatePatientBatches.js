import { NIL as NIL_ID } from 'uuid';
import { withSnapshot } from '../database/withSnapshot.js';
import { requireOwner } from '../members/spaceAccess.js';
import { listPatientIds } from '../records/recordQueries.js';
import { readPatientRecords } from './readPatientRecords.js';

/**
 * Yields the result of `readPatientRecords` for `batchSize` patients at a time. Each batch is one
 * short transaction, so no connection is held while the client reads. Throws once `userId` no longer
 * owns the space.
 */
export async function* generatePatientBatches(
	{ pool, catalogue },
	{ space, userId, entities, batchSize },
) {
	const spaceId = space.id;
	let afterId = NIL_ID;
	while (afterId) {
		const { patientIds, batch } = await withSnapshot(pool, async (database) => {
			await requireOwner(database, { spaceId, userId });
			const patientIds = await listPatientIds(database, { spaceId, afterId, limit: batchSize });
			const batch = await readPatientRecords(
				{ database, catalogue },
				{ space, patientIds, entities },
			);
			return { patientIds, batch };
		});
		afterId = patientIds.at(batchSize - 1);
		yield batch;
	}
}
