import { createBlobStore } from './attachments/createBlobStore.js';
import { loadCatalogue } from './catalogue/loadCatalogue.js';
import { createLogger } from './createLogger.js';
import { createPool } from './database/createPool.js';
import { createMailer } from './mail/createMailer.js';
import { createAppStores } from './subscriptions/createAppStores.js';

/** Builds what `createApp` needs. Each property of `overrides` replaces that dependency. */
export function createDependencies(config, overrides = {}) {
	const logger = overrides.logger ?? createLogger();
	const pool = overrides.pool ?? createPool({ databaseUrl: config.databaseUrl, logger });
	const clock = overrides.clock ?? { now: () => new Date() };
	return {
		config,
		logger,
		pool,
		blobStore: createBlobStore(pool),
		mailer: createMailer(config),
		clock,
		appStores: createAppStores(config.appStores, clock),
		catalogue: loadCatalogue(),
		// Aborted when the server stops, so that waiting requests and listeners end at once.
		shutdown: new AbortController(),
		...overrides,
	};
}
