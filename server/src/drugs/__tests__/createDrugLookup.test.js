import { startHttpServer } from '../../../../dev/backend/httpServer.mjs';
import { handleRxNavRequest } from '../../../../dev/backend/rxnav.mjs';
import { createManualClock } from '../../../../test/support/manualClock.js';
import { createTestDatabase } from '../../../../test/support/testDatabase.js';
import { createLogger } from '../../createLogger.js';
import { createPool } from '../../database/createPool.js';
import { createDrugLookup } from '../createDrugLookup.js';
import { createRxNavClient } from '../createRxNavClient.js';

const UNAVAILABLE = { status: 503, code: 'drug_lookup_unavailable' };
const clock = createManualClock();
const logger = createLogger({ level: 'silent' });

let database;
let pool;
let rxnav;
let requestUrls;
let handleRequest;

beforeAll(async () => {
	database = await createTestDatabase();
	pool = createPool({ databaseUrl: database.url, logger });
	rxnav = await startHttpServer((request, response) => {
		requestUrls.push(request.url);
		handleRequest(request, response);
	});
});
afterAll(async () => {
	await rxnav.stop();
	await pool.end();
	await database.drop();
});
beforeEach(async () => {
	requestUrls = [];
	handleRequest = handleRxNavRequest;
	await pool.query('TRUNCATE rate_limits');
});

function createLookup() {
	return createDrugLookup({
		config: { rxnavUrl: rxnav.url },
		pool,
		clock,
		logger,
	});
}

function replaceResponse(pathPrefix, status, body) {
	handleRequest = (request, response) => {
		if (request.url.startsWith(pathPrefix)) response.writeHead(status).end(body);
		else handleRxNavRequest(request, response);
	};
}

test('sends RxNav the drug name without the rest of the typed text', async () => {
	await createLookup().listSuggestions('amoxicillin for Mrs Moreau');

	expect(requestUrls).toEqual(['/displaynames.json', '/drugs.json?name=amoxicillin']);
});

test('keeps a single-ingredient product that follows 100 combinations', async () => {
	const names = Array.from({ length: 100 }, (_, index) => `alogliptin ${index} MG / metformin`);
	const conceptProperties = [...names, 'metformin 500 MG'].map((name) => ({ rxcui: '1', name }));
	replaceResponse(
		'/drugs',
		200,
		JSON.stringify({ drugGroup: { conceptGroup: [{ conceptProperties }] } }),
	);

	const suggestions = await createLookup().listSuggestions('metformin');

	expect(suggestions).toHaveLength(8);
	expect(suggestions[0].name).toBe('metformin 500 MG');
});

test('finds the products of a whole name while the name list is unavailable', async () => {
	replaceResponse('/displaynames', 404, 'Not found');

	const [suggestion] = await createLookup().listSuggestions('amoxicillin 500');

	expect(suggestion).toEqual({ rxcui: '308191', name: 'amoxicillin 500 MG Oral Capsule' });
});

describe('cache', () => {
	test('concurrent lookups of one product share one request', async () => {
		const lookup = createLookup();

		await Promise.all(Array.from({ length: 30 }, () => lookup.listIngredients('308191')));

		expect(requestUrls).toEqual(['/rxcui/308191/related.json?tty=IN']);
	});

	test.each([
		[11, 1],
		[13, 2],
	])('two lookups %i hours apart make %i request(s)', async (hourCount, expectedCount) => {
		const lookup = createLookup();
		await lookup.listIngredients('308191');
		clock.advance({ hours: hourCount });

		await lookup.listIngredients('308191');

		expect(requestUrls).toHaveLength(expectedCount);
	});

	test('a failure is not cached', async () => {
		const lookup = createLookup();
		replaceResponse('/', 500, 'Internal error');
		await expect(lookup.listIngredients('308191')).rejects.toMatchObject(UNAVAILABLE);
		handleRequest = handleRxNavRequest;

		expect(await lookup.listIngredients('308191')).toEqual(['amoxicillin']);
	});
});

describe('failures', () => {
	test.each([
		[404, 'Not found'],
		[403, 'Forbidden'],
		[429, 'Too many requests'],
		[200, '<html>Maintenance</html>'],
		[200, ''],
		[200, '{}'],
		[200, '{"drugGroup":{"conceptGroup":"none"}}'],
	])('status %i with body "%s" makes the lookup unavailable', async (status, body) => {
		replaceResponse('/', status, body);

		await expect(createLookup().listSuggestions('metformin')).rejects.toMatchObject(UNAVAILABLE);
	});

	test('a name without products has no suggestion', async () => {
		replaceResponse('/drugs', 200, '{"drugGroup":{"name":null}}');

		expect(await createLookup().listSuggestions('sertraline')).toEqual([]);
	});

	test('a body that never ends times out', async () => {
		handleRequest = (request, response) => response.write('{');
		const client = createRxNavClient({ baseUrl: rxnav.url, pool, timeoutMs: 50 });

		await expect(client.listNames()).rejects.toMatchObject(UNAVAILABLE);
	});
});

test('lookups that share only the database send 10 requests in one rate window', async () => {
	await createLookup().listIngredients('1');
	// Keeps the window open, so that the result does not depend on the machine's speed.
	await pool.query('UPDATE rate_limits SET expire = expire + 60000');

	const results = await Promise.allSettled(
		Array.from({ length: 30 }, () => createLookup().listIngredients('1')),
	);

	expect(requestUrls.filter((url) => url.startsWith('/rxcui/'))).toHaveLength(10);
	expect(results.filter(({ reason }) => reason?.code === 'rate_limited')).toHaveLength(21);
});
