import { waitUntil } from '../support/waitUntil.js';

async function isListening({ pool }) {
	const { rowCount } = await pool.query(
		`SELECT FROM pg_stat_activity
		WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %'`,
	);
	return rowCount > 0;
}

/**
 * Starts a long poll from `device`, and resolves once `server` listens for commits.
 * Returns `{ page }`, which holds the promise of the poll's result.
 */
export async function startLongPoll(server, device) {
	const page = device.getAccount().engine.pullPage({ timeoutSeconds: 25 });
	await waitUntil(() => isListening(server));
	return { page };
}
