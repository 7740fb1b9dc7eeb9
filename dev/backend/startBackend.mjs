import { randomBytes } from 'node:crypto';
import { readConfig } from '@curvalis/server/config';
import { createDependencies } from '@curvalis/server/createDependencies';
import { createLogger } from '@curvalis/server/createLogger';
import { startServer } from '@curvalis/server/startServer';
import { findFreePort } from '../addresses.mjs';
import { seedDemoPractice } from '../seed/seedDemoPractice.mjs';
import { startInbox } from './inbox.mjs';
import { startPrinter } from './printer.mjs';
import { startRxNav } from './rxnav.mjs';
import { startStore } from './store/startStore.mjs';

/**
 * Starts the real API and an SMTP inbox on the migrated database at `databaseUrl`, and seeds the
 * demo practice. `allowedOrigins` lists the preview's addresses. Drug lookups go to `rxnavUrl`, or
 * else to a local stand-in.
 */
export async function startBackend({
	databaseUrl,
	hostname,
	port: requestedPort,
	allowedOrigins,
	rxnavUrl,
	onMessage,
	seedDatabase = seedDemoPractice,
}) {
	const inbox = await startInbox({ onMessage });
	const rxnav = await startRxNav();
	const printer = await startPrinter({ allowedOrigins });
	// A phone reaches the store over the network, as it does the API.
	const storeHost = hostname === 'localhost' ? '127.0.0.1' : '0.0.0.0';
	const store = await startStore({ host: storeHost, allowedOrigins });
	// Chosen last, so that no stand-in takes it first.
	const port = requestedPort ?? (await findFreePort());
	const config = readConfig({
		...store.environment,
		DATABASE_URL: databaseUrl,
		SMTP_URL: inbox.smtpUrl,
		MAIL_FROM: 'Curvalis <no-reply@curvalis.test>',
		PUBLIC_URL: `http://${hostname}:${port}`,
		// The preview's host. WebAuthn does not accept the IP address in PUBLIC_URL.
		PASSKEY_RP_ID: 'localhost',
		AUTH_SECRET: randomBytes(32).toString('hex'),
		PORT: String(port),
		RXNAV_URL: rxnavUrl || rxnav.url,
		ALLOWED_ORIGINS: allowedOrigins.join(','),
	});
	const logger = createLogger({ level: 'error' });
	const dependencies = createDependencies(config, { logger });
	const server = await startServer(dependencies);
	const url = `http://localhost:${port}`;
	store.connect({ url, pool: dependencies.pool });

	async function stop() {
		await server.stop();
		await inbox.stop();
		await rxnav.stop();
		await printer.stop();
		await store.stop();
	}

	try {
		const { pool, catalogue } = dependencies;
		const practice = await seedDatabase({ pool, catalogue, apiUrl: url, store });
		return {
			url,
			printerUrl: printer.url,
			store,
			pool,
			dependencies,
			messages: inbox.messages,
			practice,
			stop,
		};
	} catch (error) {
		await stop();
		throw error;
	}
}
