import { withTransaction } from './withTransaction.js';

/** Runs `callback(client)` in a read-only transaction whose statements all see the same data. */
export function withSnapshot(pool, callback) {
	return withTransaction(pool, async (client) => {
		await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
		return callback(client);
	});
}
