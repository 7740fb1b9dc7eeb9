import pg from 'pg';

const DEFAULT_MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool({
	databaseUrl,
	logger,
	maxConnectionCount = DEFAULT_MAX_CONNECTION_COUNT,
}) {
	// The default parser makes a `date` a local midnight, which shifts the day across time zones.
	const types = new pg.TypeOverrides();
	types.setTypeParser(pg.types.builtins.DATE, (value) => value);

	const pool = new pg.Pool({
		connectionString: databaseUrl,
		max: maxConnectionCount,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		keepAlive: true,
		types,
	});

	// A database restart emits `error` on every connection, and on the pool for the idle ones.
	// Unhandled, either event ends the process; handled, the pool reconnects on the next query.
	pool.on('connect', (client) => {
		client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
	});
	pool.on('error', () => logger.debug('idle database connection removed from the pool'));
	return pool;
}
