import { pullAll, pushRecord } from '../../../test/support/changes.js';
import { createMember } from '../../../test/support/practice.js';
import { createDevice, createSyncedPractice, saveNote } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let device;
afterEach(() => device.client.stop());

/** Starts `device`, and resolves once its first long poll has been sent. */
async function startDevice() {
	const practice = await createSyncedPractice(server);
	const { services } = practice.device;
	let isPolling = false;
	function httpAdapter(config) {
		isPolling = config.params?.timeoutSeconds > 0;
		return services.httpAdapter(config);
	}
	device = createDevice({ ...services, httpAdapter }, practice.space);
	await device.client.start();
	await waitUntil(() => isPolling);
	return practice;
}

test('a save during a long poll is pushed without a manual sync', async () => {
	const { owner, patient } = await startDevice();

	await saveNote(device, patient, 'Second');
	await waitUntil(() => device.listPendingItems().length === 0);

	expect((await pullAll(owner)).records.note).toHaveLength(2);
});

test("a colleague's change arrives through the long poll", async () => {
	const { space, patient } = await startDevice();
	const colleague = await createMember(server, space, { notes: 'edit' });

	await pushRecord(colleague, space, 'note', { patientId: patient.id, text: 'Second' });
	await waitUntil(() => device.listRecords('note').length === 2);

	expect(device.listNoteTexts()).toEqual(['First', 'Second']);
});
