// `npm run dev`: the database, the API with the demo practice, the inbox and Expo.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runMigrations } from '@curvalis/server/database/runMigrations';
import { startJobs } from '@curvalis/server/jobs/startJobs';
import { findFreePort, getLanHostname } from './addresses.mjs';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './backend/database.mjs';
import { startInboxPage } from './backend/inboxPage.mjs';
import { startBackend } from './backend/startBackend.mjs';
import { SetupError } from './SetupError.mjs';
import { startMetro } from './startMetro.mjs';
import { printMessage, printSummary } from './terminal.mjs';

const DATABASE_NAME = 'curvalis_dev';

async function prepareDatabase({ shouldReset }) {
	if (shouldReset) await dropDatabase(DATABASE_NAME);
	await createDatabaseIfMissing(DATABASE_NAME);
	const databaseUrl = getDatabaseUrl(DATABASE_NAME);
	await runMigrations(databaseUrl);
	return databaseUrl;
}

/** Runs until Expo exits, and returns its exit code. */
async function runServers(databaseUrl) {
	const hostname = getLanHostname();
	const apiPort = await findFreePort(4000);
	const metroPort = await findFreePort(8081);
	const previewUrl = `http://localhost:${metroPort}`;

	const backend = await startBackend({
		databaseUrl,
		hostname,
		port: apiPort,
		allowedOrigins: [previewUrl, `http://127.0.0.1:${metroPort}`],
		rxnavUrl: process.env.RXNAV_URL,
		onMessage: printMessage,
	});
	await startJobs(backend.dependencies);
	const inboxPage = await startInboxPage({
		messages: backend.messages,
		port: await findFreePort(4001),
	});
	const metroProcess = await startMetro({
		hostname,
		port: metroPort,
		apiPort,
		printerUrl: backend.printerUrl,
		storePort: new URL(backend.store.url).port,
	});

	printSummary({
		phoneUrl: `exp://${hostname}:${metroPort}`,
		previewUrl,
		inboxUrl: inboxPage.url,
		storeUrl: backend.store.url,
		apiUrl: backend.url,
	});
	const [exitCode] = await once(metroProcess, 'exit');
	return exitCode;
}

// The API and the inbox run in this process, and startMetro stops Expo when it exits.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
	process.on(signal, () => process.exit());
}

try {
	const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
	const databaseUrl = await prepareDatabase({ shouldReset: values.reset });
	process.exit(await runServers(databaseUrl));
} catch (error) {
	console.error(error instanceof SetupError ? error.message : error);
	process.exit(1);
}
