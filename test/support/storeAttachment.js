import { buildRecord } from '@curvalis/domain/sync/buildRecord';
import { withTransaction } from '@curvalis/server/database/withTransaction';
import { lockSpaceCounter, writeSpaceRecords } from '@curvalis/server/records/spaceWrites';
import { buildCreate } from './changes.js';

/** Writes an attachment's record, without bytes, straight to the database and returns it. */
export function storeAttachment(server, { author, space }, values) {
	const change = buildCreate(space, 'attachment', values);
	return withTransaction(server.pool, async (client) => {
		const version = (await lockSpaceCounter(client, space.id)) + 1;
		const record = buildRecord(
			undefined,
			change,
			{ ...values, version },
			{ userId: author.user.id },
		);
		await writeSpaceRecords(client, space.id, {
			changedRecords: { attachment: [record] },
			counter: version,
		});
		return record;
	});
}
