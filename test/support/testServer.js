import { readConfig } from '@curvalis/server/config';
import { createDependencies } from '@curvalis/server/createDependencies';
import { createLogger } from '@curvalis/server/createLogger';
import { startServer } from '@curvalis/server/startServer';
import { startRxNav } from '../../dev/backend/rxnav.mjs';
import { startStore } from '../../dev/backend/store/startStore.mjs';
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
 * Drug lookups always go to the local RxNav stand-in. `hasStore` adds the stand-in app `store`.
 */
export async function startTestServer({ environment, hasStore = false, ...overrides } = {}) {
	const database = await createTestDatabase();
	const rxnav = await startRxNav();
	const store = hasStore ? await startStore() : null;
	const config = readConfig({
		...TEST_ENVIRONMENT,
		DATABASE_URL: database.url,
		...store?.environment,
		...environment,
		RXNAV_URL: rxnav.url,
	});
	const mailbox = createMailbox();
	const logger = createLogger({ level: 'error' });
	const dependencies = createDependencies(config, { mailer: mailbox, logger, ...overrides });
	const server = await startServer(dependencies);
	const url = `http://127.0.0.1:${server.port}`;
	store?.connect({ url, pool: dependencies.pool });

	return {
		url,
		databaseUrl: database.url,
		app: server.app,
		dependencies,
		pool: dependencies.pool,
		mailbox,
		store,
		storeUrl: store?.url,
		async stop() {
			await server.stop();
			await rxnav.stop();
			await store?.stop();
			await database.drop();
		},
	};
}
