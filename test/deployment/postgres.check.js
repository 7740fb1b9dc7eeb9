import { createApiClient } from '../support/apiUsers.js';
import { buildUpdate, pullAll, pushChanges, pushRecord } from '../support/changes.js';
import { createSyncedPractice, createTestDevice, saveNote } from '../support/testDevice.js';
import { createDeployment, routeRequests } from './createDeployment.js';
import { startCluster } from './startCluster.js';
import { startLongPoll } from './startLongPoll.js';

let cluster;
let deployment;
let server;
let practice;

beforeEach(async () => {
	cluster = await startCluster();
	deployment = await createDeployment({ databaseUrl: cluster.databaseUrl });
	await deployment.runServerScript('migrate');
	server = await deployment.startServer();
	practice = await createSyncedPractice(server);
});
afterEach(async () => {
	await deployment?.stop();
	await cluster?.stop();
});

async function listStoredTexts() {
	const { records } = await pullAll(createApiClient(server, practice.owner.token));
	return records.note.map(({ text }) => text).sort();
}

// An immediate shutdown is a crash: the next start replays the write-ahead log.
describe.each(['fast', 'immediate'])('a PostgreSQL restart in %s mode', (mode) => {
	test('fails the health check only while it lasts', async () => {
		const getHealthStatus = async () => (await createApiClient(server).get('/health')).status;

		const statusWhileStopped = await cluster.restartPostgres(mode, getHealthStatus);

		expect([statusWhileStopped, await getHealthStatus()]).toEqual([503, 200]);
	});

	test('loses neither an acknowledged note nor one pushed during the outage', async () => {
		const { device, patient } = practice;
		await saveNote(device, patient, 'Second');
		await cluster.restartPostgres(mode, device.client.syncNow);

		await device.sync();

		expect(await listStoredTexts()).toEqual(['First', 'Second']);
	});

	test('leaves long polls working', async () => {
		const { device, owner, space, patient } = practice;
		// The first long poll opens the LISTEN connection that the restart then breaks.
		await device.getAccount().engine.pullPage({ timeoutSeconds: 0.5 });
		await cluster.restartPostgres(mode);
		const { page } = await startLongPoll(server, device);

		await pushRecord(owner, space, 'note', { patientId: patient.id, text: 'Second' });

		expect(await page).toMatchObject({ recordCount: 1 });
	});
});

describe('after pg_dump, later writes, pg_restore and reset-sync', () => {
	let idleDevice;

	// These are the commands of docs/deployment.md.
	beforeEach(async () => {
		const { device, owner, space, patient, note } = practice;
		await cluster.runTool('pg_dump', '--format=custom', '--file=curvalis.dump', 'curvalis');
		await device.getActions().updateRecord('note', note, { text: 'Lost edit' });
		await device.sync();
		idleDevice = await createTestDevice({ server, user: owner, space });
		await saveNote(device, patient, 'Lost note');
		await device.sync();

		await server.stop();
		await cluster.runTool('dropdb', '--force', 'curvalis');
		await cluster.runTool('createdb', 'curvalis');
		await cluster.runTool(
			'pg_restore',
			'--single-transaction',
			'--dbname=curvalis',
			'curvalis.dump',
		);
		await deployment.runServerScript('migrate');
		await deployment.runServerScript('reset-sync');
		server = await deployment.startServer();
		routeRequests(device, () => server);
		routeRequests(idleDevice, () => server);
	});

	const listLostTexts = () => practice.device.listRejectedItems().map(({ record }) => record.text);

	test('a device shows the backup, and lists the later writes as not sent', async () => {
		await practice.device.sync();

		expect(practice.device.listNoteTexts()).toEqual(['First']);
		expect(listLostTexts()).toEqual(['Lost edit', 'Lost note']);
	});

	test('a lost edit is listed even when its note has been edited since', async () => {
		const apiClient = createApiClient(server, practice.owner.token);
		await pushChanges(apiClient, [buildUpdate('note', practice.note, { text: 'Later edit' })]);

		await practice.device.sync();

		expect(practice.device.listNoteTexts()).toEqual(['Later edit']);
		expect(listLostTexts()).toEqual(['Lost edit', 'Lost note']);
	});

	test('retried writes reach a device whose cursor is ahead of the backup', async () => {
		const { device } = practice;
		await device.sync();

		const { retryItem } = device.getAccount().rejectedActions;
		for (const { id } of device.listRejectedItems()) await retryItem(id);
		await device.sync();
		await idleDevice.sync();

		expect(idleDevice.listNoteTexts()).toEqual(['Lost edit', 'Lost note']);
	});
});
