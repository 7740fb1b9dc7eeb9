import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApi } from '../createApi.js';
import { pushChanges } from '../syncApi.js';

let server;
afterEach(() => {
	server.closeAllConnections();
	server.close();
});

async function createApiWithHandler(handleRequest) {
	server = createServer(handleRequest).listen(0, '127.0.0.1');
	await once(server, 'listening');
	return createApi({ apiUrl: `http://127.0.0.1:${server.address().port}` });
}

test("an error response rejects with the server's code and status", async () => {
	const api = await createApiWithHandler((request, response) =>
		response.writeHead(429).end(JSON.stringify({ error: { code: 'rate_limited' } })),
	);

	await expect(api.get('/')).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
});

test('a request that is never answered rejects with timeout', async () => {
	const api = await createApiWithHandler(() => {});

	await expect(api.get('/', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a closed connection rejects with network_error', async () => {
	const api = await createApiWithHandler((request) => request.socket.destroy());

	await expect(api.get('/')).rejects.toMatchObject({ code: 'network_error', status: null });
});

test("a captive portal's page is not taken for a push result", async () => {
	const api = await createApiWithHandler((request, response) => response.end('<html>Wi-Fi</html>'));

	await expect(pushChanges(api, [])).rejects.toMatchObject({ code: 'unexpected_response' });
});
