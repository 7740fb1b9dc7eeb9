import { createApiClient, signInUser } from '../../../../test/support/apiUsers.js';
import { startTestServer } from '../../../../test/support/testServer.js';

let server;
let user;

beforeAll(async () => {
	server = await startTestServer();
	user = await signInUser(server);
});
afterAll(() => server.stop());

async function getSuggestions(text) {
	const response = await user.get('/drugs/suggestions').query({ text }).expect(200);
	return response.body.suggestions;
}

test('a test server looks drugs up on a loopback address', () => {
	expect(new URL(server.dependencies.config.rxnavUrl).hostname).toBe('127.0.0.1');
});

test('the start of a name is completed, single ingredients first', async () => {
	expect(await getSuggestions('AMOX')).toEqual([
		{ rxcui: null, name: 'amoxicillin' },
		{ rxcui: null, name: 'Amoxil' },
		{ rxcui: null, name: 'amoxicillin / clavulanate' },
	]);
});

test('a whole name lists generic products, then brands, then combinations', async () => {
	const suggestions = await getSuggestions('metformin');

	expect(suggestions.filter(({ rxcui }) => rxcui).map(({ name }) => name)).toEqual([
		'metformin hydrochloride 500 MG Oral Tablet',
		'metformin hydrochloride 1000 MG Oral Tablet',
		'24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet',
		'metformin hydrochloride 500 MG Oral Tablet [Glucophage]',
		'metformin hydrochloride 500 MG / sitagliptin 50 MG Oral Tablet [Janumet]',
	]);
});

test('a strength and a form after the name narrow the products', async () => {
	expect(await getSuggestions('amoxicillin 250mg cap')).toMatchObject([
		{ name: 'amoxicillin 250 MG Oral Capsule' },
	]);
});

test('a misspelt name has no suggestion', async () => {
	expect(await getSuggestions('metfromin')).toEqual([]);
});

test('amoxicillin has amoxicillin as its only ingredient', async () => {
	const response = await user.get('/drugs/ingredients?rxcui=308191');

	expect(response.body).toEqual({ ingredients: ['amoxicillin'] });
});

test('a combination lists each ingredient', async () => {
	const [{ rxcui }] = await getSuggestions('Janumet');

	const response = await user.get('/drugs/ingredients').query({ rxcui });

	expect(response.body).toEqual({ ingredients: ['metformin', 'sitagliptin'] });
});

test('an unknown rxcui has no ingredients', async () => {
	const response = await user.get('/drugs/ingredients?rxcui=1');

	expect(response.body).toEqual({ ingredients: [] });
});

test.each([
	['no text', '/drugs/suggestions'],
	['a text of 2 characters', '/drugs/suggestions?text=am'],
	['a text of 101 characters', `/drugs/suggestions?text=${'a'.repeat(101)}`],
	['an rxcui that is not a number', '/drugs/ingredients?rxcui=12/related'],
])('rejects %s with 400', async (_description, path) => {
	const response = await user.get(path);

	expect(response.body.error.code).toBe('validation_failed');
});

test('rejects a lookup without a session', async () => {
	const response = await createApiClient(server).get('/drugs/suggestions?text=amox');

	expect(response.status).toBe(401);
});
