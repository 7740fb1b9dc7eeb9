import supertest from 'supertest';
import { signInUser } from '../../test/support/apiUsers.js';
import { getServerStatus } from '../../test/support/storeActions.js';
import { startTestServer } from '../../test/support/testServer.js';
import { seedSubscriptions } from '../seed/subscriptions.mjs';

let server;
let owner;

function seedOwnerSubscription() {
	return seedSubscriptions(server, { users: { owner: owner.user } });
}

function findOwnerPurchase() {
	return server.store.ledger.purchases.find(({ accountId }) => accountId === owner.user.id);
}

beforeAll(async () => {
	server = await startTestServer({ hasStore: true });
});
afterAll(() => server.stop());
beforeEach(async () => {
	owner = await signInUser(server);
	await seedOwnerSubscription();
});

test('the seed gives the owner Premium', async () => {
	expect(await getServerStatus(owner)).toBe('active');
});

test("the seed gives a restarted store the database's purchases", async () => {
	const { purchaseId } = findOwnerPurchase();
	server.store.ledger.purchases.length = 0;

	await seedOwnerSubscription();

	expect(findOwnerPurchase()).toMatchObject({ purchaseId, state: 'active' });
});

test("the store's page lists a subscription under its user's address", async () => {
	const response = await supertest(server.storeUrl).get('/');

	expect(response.text).toContain(`${owner.user.email}: active`);
});

test("a state chosen on the store's page reaches the server", async () => {
	const path = `/purchases/${findOwnerPurchase().purchaseId}`;

	await supertest(server.storeUrl).post(path).type('form').send({ value: 'grace' });

	expect(await getServerStatus(owner)).toBe('grace');
});
