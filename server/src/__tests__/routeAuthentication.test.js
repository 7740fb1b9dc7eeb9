import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../../test/support/apiUsers.js';
import { startTestServer } from '../../../test/support/testServer.js';

/** Anyone on the internet can call these. Add a route only if it has a guard of its own. */
const PUBLIC_ROUTES = [
	'GET /.well-known/apple-app-site-association',
	'GET /.well-known/assetlinks.json',
	'GET /health',
	'POST /auth/passkey/challenge',
	'POST /auth/passkey/verify',
	'POST /auth/request',
	'POST /auth/verify',
	'POST /store-notifications/:store',
];

let server;

beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

/** Returns "METHOD /path" for each route in the Express `layers` and in their nested routers. */
function listRoutes(layers) {
	return layers.flatMap(({ route, handle }) => {
		if (!route) return listRoutes(handle.stack ?? []);
		return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
	});
}

async function getAnonymousErrorCode(route) {
	const [method, path] = route.replaceAll(/:\w+/g, randomUUID()).split(' ');
	const response = await createApiClient(server)[method.toLowerCase()](path);
	return response.body.error?.code;
}

test('only the public routes are mounted ahead of authentication', () => {
	const layers = server.app.router.stack;
	const authenticationIndex = layers.findIndex(({ name }) => name === 'authenticate');

	const routes = listRoutes(layers.slice(0, authenticationIndex));

	expect(routes.toSorted()).toEqual(PUBLIC_ROUTES.toSorted());
});

test('only the public routes accept a request without a token', async () => {
	const routes = listRoutes(server.app.router.stack);

	const errorCodes = await Promise.all(routes.map(getAnonymousErrorCode));

	const answeredRoutes = routes.filter((_route, index) => errorCodes[index] !== 'unauthenticated');
	expect(answeredRoutes.toSorted()).toEqual(PUBLIC_ROUTES.toSorted());
});
