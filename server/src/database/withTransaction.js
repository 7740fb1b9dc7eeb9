/** Runs `callback(client)` in a transaction and returns its result. Rolls back if it throws. */
export async function withTransaction(pool, callback) {
	const client = await pool.connect();
	try {
		await client.query('BEGIN');
		const result = await callback(client);
		await client.query('COMMIT');
		client.release();
		return result;
	} catch (error) {
		// Releasing with an error destroys the connection, which also ends its transaction.
		await client.query('ROLLBACK').then(
			() => client.release(),
			(rollbackError) => client.release(rollbackError),
		);
		throw error;
	}
}
