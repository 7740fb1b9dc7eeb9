import { createApiClient, createUniqueEmail, requestSignInCode } from '../support/apiUsers.js';
import { pullAll, pushRecord } from '../support/changes.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createSyncedPractice, saveNote } from '../support/testDevice.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment, routeRequests } from './createDeployment.js';
import { startLongPoll } from './startLongPoll.js';

let database;
let deployment;
let firstServer;
let secondServer;

beforeEach(async () => {
	database = await createTestDatabase();
	deployment = await createDeployment({ databaseUrl: database.url });
	[firstServer, secondServer] = await Promise.all([
		deployment.startServer(),
		deployment.startServer(),
	]);
});
afterEach(async () => {
	await deployment.stop();
	await database.drop();
});

async function listStoredTexts({ token }) {
	const { records } = await pullAll(createApiClient(secondServer, token));
	return records.note.map(({ text }) => text);
}

async function isRefusingConnections(server) {
	const [outcome] = await Promise.allSettled([createApiClient(server).get('/health')]);
	return outcome.reason?.code === 'ECONNREFUSED';
}

test('a code that one process sent signs in on the other', async () => {
	const email = createUniqueEmail();
	const code = await requestSignInCode(firstServer, email);

	const response = await createApiClient(secondServer).post('/auth/verify', { email, code });

	expect(response.status).toBe(200);
});

test('a push that one process applied and the other receives again applies once', async () => {
	const { device, owner, patient } = await createSyncedPractice(firstServer);
	const servers = [firstServer, secondServer];
	let requestCount = 0;
	routeRequests(device, () => servers[requestCount++ % servers.length]);
	await saveNote(device, patient, 'Second');
	device.services.network.dropNextResponse();
	await device.client.syncNow();

	await device.sync();

	expect(await listStoredTexts(owner)).toEqual(['First', 'Second']);
	expect([...device.listPendingItems(), ...device.listRejectedItems()]).toEqual([]);
});

test('a long poll on one process returns a commit of the other', async () => {
	const { device, owner, space, patient } = await createSyncedPractice(firstServer);
	routeRequests(device, () => secondServer);
	const { page } = await startLongPoll(secondServer, device);

	await pushRecord(owner, space, 'note', { patientId: patient.id, text: 'Second' });

	expect(await page).toMatchObject({ recordCount: 1 });
});

test('after SIGKILL in mid-push, the other process applies the push once', async () => {
	const { device, owner, patient } = await createSyncedPractice(firstServer);
	await saveNote(device, patient, 'Second');
	await deployment.interruptPush(device, () => firstServer.stop('SIGKILL'));
	const textsAfterKill = await listStoredTexts(owner);

	routeRequests(device, () => secondServer);
	await device.sync();

	expect(textsAfterKill).toEqual(['First']);
	expect(await listStoredTexts(owner)).toEqual(['First', 'Second']);
});

test('on SIGTERM in mid-push, the process answers the push and exits with code 0', async () => {
	const { device, owner, patient } = await createSyncedPractice(firstServer);
	await saveNote(device, patient, 'Second');
	let exitCode;

	await deployment.interruptPush(device, () => {
		exitCode = firstServer.stop('SIGTERM');
		return waitUntil(() => isRefusingConnections(firstServer));
	});

	expect(await exitCode).toBe(0);
	expect(device.listPendingItems()).toEqual([]);
	expect(await listStoredTexts(owner)).toEqual(['First', 'Second']);
});
