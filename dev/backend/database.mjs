import pg from 'pg';
import { SetupError } from '../SetupError.mjs';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

/** Returns the address of `databaseName` on the PostgreSQL server for development and tests. */
export function getDatabaseUrl(databaseName) {
	const url = new URL(SERVER_URL);
	url.pathname = `/${databaseName}`;
	return url.href;
}

async function connectToServer() {
	try {
		const client = new pg.Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 10_000 });
		await client.connect();
		return client;
	} catch (cause) {
		const maskedUrl = SERVER_URL.replace(/(\/\/[^:/@]*:).*@/, '$1***@');
		throw new SetupError(
			`Cannot connect to PostgreSQL at ${maskedUrl} (${cause.message || cause.code}). ` +
				'Start PostgreSQL, or set DATABASE_URL to its address: postgres://user:password@host:port',
			{ cause },
		);
	}
}

/** Calls `callback` with a connection that may create and drop databases. */
export async function withAdminClient(callback) {
	const client = await connectToServer();
	try {
		return await callback(client);
	} finally {
		await client.end();
	}
}

export function dropDatabase(databaseName) {
	return withAdminClient((client) =>
		client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`),
	);
}

export function createDatabaseIfMissing(databaseName) {
	return withAdminClient(async (client) => {
		const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
			databaseName,
		]);
		if (existing.rowCount === 0) {
			await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
		}
	});
}
