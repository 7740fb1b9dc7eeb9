import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_DIRECTORY, runMigrations } from '@curvalis/server/database/runMigrations';
import { dropDatabase, getDatabaseUrl, withAdminClient } from '../../dev/backend/database.mjs';

function hashMigrations() {
	const hash = createHash('sha256');
	for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
		hash.update(fileName).update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
	}
	return hash.digest('hex').slice(0, 12);
}

/** Returns the name of a migrated database, which is built once per set of migrations. */
async function ensureTemplateDatabase(client) {
	const templateName = `curvalis_template_${hashMigrations()}`;
	// Held until `client` disconnects, so parallel test workers build the template only once.
	await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
	const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [templateName]);
	if (existing.rowCount > 0) return templateName;

	// Renamed last, so that an interrupted run leaves no half-migrated template.
	const partialName = `${templateName}_partial`;
	await client.query(`DROP DATABASE IF EXISTS ${partialName} WITH (FORCE)`);
	await client.query(`CREATE DATABASE ${partialName}`);
	await runMigrations(getDatabaseUrl(partialName));
	await client.query(`ALTER DATABASE ${partialName} RENAME TO ${templateName}`);
	return templateName;
}

/** Copies the database `templateName` and returns `{ name, url, drop() }`. */
export async function copyDatabase(templateName) {
	const name = `curvalis_test_${randomUUID().replaceAll('-', '')}`;
	await withAdminClient((client) =>
		client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`),
	);
	return {
		name,
		url: getDatabaseUrl(name),
		drop: () => dropDatabase(name),
	};
}

/** Creates an empty, migrated database and returns `{ name, url, drop() }`. */
export async function createTestDatabase() {
	return copyDatabase(await withAdminClient(ensureTemplateDatabase));
}
