import { readConfig } from '@curvalis/server/config';
import { createDependencies } from '@curvalis/server/createDependencies';
import { createLogger } from '@curvalis/server/createLogger';
import { startServer } from '@curvalis/server/startServer';
import { startRxNav } from '../../dev/backend/rxnav.mjs';
import { createMailbox } from './mailbox.js';
import { createTestDatabase } from './testDatabase.js';

export const TEST_ENVIRONMENT = {
	SMTP_URL: 'smtp://mail.invalid',
	MAIL_FROM: 'Curvalis <no-reply@curvalis.test>',
	PUBLIC_URL: 'http://localhost',
	AUTH_SECRET: 'test-secret-with-at-least-32-characters',
	PORT: '0',
	// The default is the real service.
	RXNAV_URL: 'http://rxnav.invalid',
};

/**
 * Starts the real server in this process, on a free port and a new database. `environment` adds
 * configuration variables; any other option, such as `clock`, replaces that dependency.
 * Drug lookups always go to the local RxNav stand-in.
 */
export async function startTestServer({ environment, ...overrides } = {}) {
	const database = await createTestDatabase();
	const rxnav = await startRxNav();
	const config = readConfig({
		...TEST_ENVIRONMENT,
		DATABASE_URL: database.url,
		...environment,
		RXNAV_URL: rxnav.url,
	});
	const mailbox = createMailbox();
	const logger = createLogger().child({}, { level: 'error' });
	const dependencies = createDependencies(config, { mailer: mailbox, logger, ...overrides });
	const server = await startServer(dependencies);

	return {
		url: `http://127.0.0.1:${server.port}`,
		databaseUrl: database.url,
		app: server.app,
		dependencies,
		pool: dependencies.pool,
		mailbox,
		async stop() {
			await server.stop();
			await rxnav.stop();
			await database.drop();
		},
	};
}
