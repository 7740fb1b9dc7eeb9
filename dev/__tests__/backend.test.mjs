import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { signInUser } from '../../test/support/apiUsers.js';
import { startDemoServer } from '../../test/support/browser/startDemoServer.js';
import { buildUpdate, pullAll, pushChanges } from '../../test/support/changes.js';
import { RECORD_BUILDERS, seedDemoPractice } from '../seed/seedDemoPractice.mjs';
import { getSeedId } from '../seed/seedValues.mjs';
import { TEST_LOGINS } from '../seed/testLogins.mjs';

let server;

beforeAll(async () => {
	server = await startDemoServer();
});

afterAll(() => server.stop());

test.each(['owner', 'member', 'readonly'])(
	'signs the %s login in to the demo practice with a code sent over SMTP',
	async (role) => {
		const apiUser = await signInUser(server, TEST_LOGINS[role]);

		const { spaces } = await pullAll(apiUser);

		expect(spaces).toMatchObject([{ name: 'Riverside Practice', role }]);
	},
);

test('accepts every record of the seed', async () => {
	const owner = await signInUser(server, TEST_LOGINS.owner);
	const seedContext = { catalogue: loadCatalogue(), users: server.practice.users };
	const seedRecords = RECORD_BUILDERS.flatMap((buildRecords) => buildRecords(seedContext));

	const { records } = await pullAll(owner);

	const missingRecords = seedRecords.filter(
		({ entity, key }) => !records[entity].some(({ id }) => id === getSeedId(entity, key)),
	);
	expect(missingRecords).toEqual([]);
});

test('changes nothing when the seed runs again after an edit', async () => {
	const owner = await signInUser(server, TEST_LOGINS.owner);
	const [patient] = (await pullAll(owner)).records.patient;
	await pushChanges(owner, [buildUpdate('patient', patient, { firstName: 'Edited' })]);
	const expected = await pullAll(owner);

	await seedDemoPractice({
		pool: server.pool,
		catalogue: loadCatalogue(),
		apiUrl: server.url,
		store: server.store,
	});

	expect(await pullAll(owner)).toEqual(expected);
});
