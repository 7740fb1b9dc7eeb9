import { readAuditEvents } from '../../../test/support/audit.js';
import { createManualClock } from '../../../test/support/manualClock.js';
import { createMember, createPractice } from '../../../test/support/practice.js';
import { createTestDevice } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createTestServices } from '../../../test/support/testServices.js';

let server;
let owner;
let space;
let patient;
let member;
let services;
let device;

beforeAll(async () => {
	server = await startTestServer();
});
beforeEach(async () => {
	({ owner, space, patient } = await createPractice(server));
	member = await createMember(server, space, { identity: 'view' });
	services = createTestServices({ apiUrl: server.url, clock: createManualClock() });
	device = await createTestDevice({ server, user: member, space, services });
});
afterAll(() => server.stop());

const sendEvents = () => device.getAccount().auditQueue.sendEvents();
const readOpenings = () => readAuditEvents(owner, space, { kind: 'opening' });

function openPatient() {
	return device.getAccount().auditQueue.recordOpening({ spaceId: space.id, patientId: patient.id });
}

async function listStoredEventNames() {
	const names = await device.getAccount().storage.listNames();
	return names.filter((name) => name.startsWith('audit/'));
}

test('an offline opening is sent after a relaunch, with the time at which it happened', async () => {
	const occurredAt = services.clock.now().toISOString();
	services.network.setOnline(false);
	await openPatient();
	await sendEvents();
	device = await device.relaunch();
	services.network.setOnline(true);

	await sendEvents();

	expect(await readOpenings()).toMatchObject([{ actorId: member.user.id, occurredAt }]);
});

test('an opening whose response was lost is recorded once', async () => {
	await openPatient();
	services.network.dropNextResponse();
	await sendEvents();

	await sendEvents();

	expect(await readOpenings()).toHaveLength(1);
});

test('a sent opening leaves storage', async () => {
	await openPatient();

	await sendEvents();

	expect(await listStoredEventNames()).toEqual([]);
});

test.each([
	{ minutes: 29, expectedCount: 1 },
	{ minutes: 30, expectedCount: 2 },
	{ minutes: -1, expectedCount: 2 },
])(
	'a second opening after $minutes minutes gives $expectedCount in all',
	async ({ minutes, expectedCount }) => {
		await openPatient();
		services.clock.advance({ minutes });

		await openPatient();
		await sendEvents();

		expect(await readOpenings()).toHaveLength(expectedCount);
	},
);

test('an opening is sent although storage is full', async () => {
	services.keyValueStore.setFull(true);
	await openPatient();

	await sendEvents();

	expect(await readOpenings()).toHaveLength(1);
});

test('an opening is sent after the purge that follows a removal', async () => {
	await openPatient();
	await owner.delete(`/spaces/${space.id}/members/${member.user.id}`);
	await device.sync();

	await sendEvents();

	expect(await readOpenings()).toHaveLength(1);
});

test('an opening in a deleted space is discarded', async () => {
	await openPatient();
	await owner.delete(`/spaces/${space.id}`);

	await sendEvents();

	expect(await listStoredEventNames()).toEqual([]);
});

test('signing out sends the queued openings', async () => {
	await openPatient();

	await device.client.signOut();

	expect(await readOpenings()).toHaveLength(1);
});

test('deleting the account sends the queued openings', async () => {
	await openPatient();

	await device.client.deleteAccount(member.user.email);

	expect(await readOpenings()).toHaveLength(1);
});
