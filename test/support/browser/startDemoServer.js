import { startBackend } from '../../../dev/backend/startBackend.mjs';
import { seedDemoAccounts, seedDemoPractice } from '../../../dev/seed/seedDemoPractice.mjs';
import { findLatestCode } from '../mailbox.js';
import { copyDatabase, createTestDatabase } from '../testDatabase.js';

/** Seeds a database for `startDemoServer` to copy, and returns `{ name, drop() }`. */
export async function createDemoTemplate() {
	const database = await createTestDatabase();
	const backend = await startBackend({
		databaseUrl: database.url,
		hostname: 'localhost',
		allowedOrigins: [],
	});
	await backend.stop();
	return database;
}

/**
 * Starts the backend of `npm run dev` on a new database and a free port. It has the shape of a
 * test server, plus `practice`: the demo `{ space, users }`. With the `templateName` of
 * `createDemoTemplate`, the records are copied instead of seeded.
 */
export async function startDemoServer({ allowedOrigins = [], templateName } = {}) {
	const database = templateName ? await copyDatabase(templateName) : await createTestDatabase();
	const backend = await startBackend({
		databaseUrl: database.url,
		hostname: 'localhost',
		allowedOrigins,
		seedDatabase: templateName ? seedDemoAccounts : seedDemoPractice,
	});

	return {
		...backend,
		mailbox: {
			messages: backend.messages,
			getLatestCode: async (email) => findLatestCode(backend.messages, email),
		},
		async stop() {
			await backend.stop();
			await database.drop();
		},
	};
}
