import { startBackend } from '../../../dev/backend/startBackend.mjs';
import { findLatestCode } from '../mailbox.js';
import { createTestDatabase } from '../testDatabase.js';

/**
 * Starts the backend of `npm run dev` on a new database and a free port. It has the shape of a
 * test server, plus `practice`: the demo `{ space, users }`.
 */
export async function startDemoServer({ allowedOrigins = [] } = {}) {
	const database = await createTestDatabase();
	const backend = await startBackend({
		databaseUrl: database.url,
		hostname: 'localhost',
		allowedOrigins,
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
