import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` over HTTP, by default on a free loopback port. */
export async function startHttpServer(handleRequest, { host = '127.0.0.1', port = 0 } = {}) {
	const server = createServer(handleRequest).listen(port, host);
	await once(server, 'listening');

	return {
		url: `http://127.0.0.1:${server.address().port}`,
		async stop() {
			server.close();
			server.closeAllConnections();
			await once(server, 'close');
		},
	};
}
