import { once } from 'node:events';
import { millisecondsInMinute } from 'date-fns/constants';
import { createApp } from './createApp.js';

/** Node's default of 5 minutes would abort a 25 MB upload on a slow mobile network. */
const REQUEST_TIMEOUT_MS = 25 * millisecondsInMinute;
const DRAIN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Resolves once the requests in progress have finished, or after `DRAIN_TIMEOUT_MS`. */
async function drainRequests(httpServer) {
	// `close()` leaves a keep-alive connection open when it becomes idle after the call.
	const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
	const timeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
	await once(httpServer.close(), 'close');
	clearInterval(idleCheck);
	clearTimeout(timeout);
}

/** Listens on `config.port`. `stop()` aborts `shutdown`, drains requests and closes the pool. */
export async function startServer(dependencies) {
	const { config, pool, shutdown } = dependencies;
	const app = createApp(dependencies);
	const httpServer = app.listen(config.port);
	httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
	await once(httpServer, 'listening');

	async function stop() {
		if (shutdown.signal.aborted) return;
		shutdown.abort();
		await drainRequests(httpServer);
		await pool.end();
	}

	return { app, port: httpServer.address().port, stop };
}
