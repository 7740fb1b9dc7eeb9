import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once `predicate()` is truthy, and rejects if it is still not after `timeoutMs`. */
export async function waitUntil(predicate, timeoutMs = 20_000) {
	const deadline = Date.now() + timeoutMs;
	while (!(await predicate())) {
		if (Date.now() > deadline) throw new Error(`${predicate} is false after ${timeoutMs} ms`);
		await sleep(POLL_INTERVAL_MS);
	}
}

/** Resolves once a statement in the database of `pool` is waiting for a lock. */
export function waitForBlockedQuery(pool) {
	return waitUntil(async () => {
		const { rowCount } = await pool.query(
			"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		);
		return rowCount > 0;
	});
}
