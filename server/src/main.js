import { readConfig } from './config.js';
import { createDependencies } from './createDependencies.js';
import { startJobs } from './jobs/startJobs.js';
import { startServer } from './startServer.js';

const dependencies = createDependencies(readConfig(process.env));
const jobs = await startJobs(dependencies);
const server = await startServer(dependencies);

for (const signal of ['SIGTERM', 'SIGINT']) {
	process.once(signal, async () => {
		dependencies.logger.info({ signal }, 'draining requests');
		// A running job needs the pool, which the server closes.
		await jobs.stop();
		await server.stop();
	});
}

dependencies.logger.info({ port: server.port }, 'server listening');
