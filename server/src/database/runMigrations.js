import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pino from 'pino';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl) {
	const migrations = await runner({
		databaseUrl,
		dir: MIGRATIONS_DIRECTORY,
		direction: 'up',
		migrationsTable: 'migrations',
		singleTransaction: true,
		advisoryLockMode: 'wait',
		logger: pino({ level: 'warn' }),
	});
	return migrations.map((migration) => migration.name);
}
