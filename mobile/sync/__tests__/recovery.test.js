import { buildCreate, buildDelete, pullAll, pushChanges } from '../../../test/support/changes.js';
import { buildEvaluation } from '../../../test/support/factories.js';
import { createSyncedPractice, saveNote } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

function corruptEntry(device, substring) {
	const { entries } = device.services.keyValueStore;
	entries.set(
		[...entries.keys()].sort().find((key) => key.includes(substring)),
		'corrupt',
	);
}

test.each(['/note/', '/checkpoint'])(
	'an unreadable %s entry loses no record or change',
	async (name) => {
		const { device, patient } = await createSyncedPractice(server);
		await saveNote(device, patient, 'Second');
		corruptEntry(device, name);

		const relaunchedDevice = await device.relaunch();
		await relaunchedDevice.sync();

		expect(relaunchedDevice.listNoteTexts()).toEqual(['First', 'Second']);
		expect(relaunchedDevice.listRejectedItems()).toEqual([]);
	},
);

test('an unreadable queue entry is reported and does not block the others', async () => {
	const { device, owner, patient } = await createSyncedPractice(server);
	await saveNote(device, patient, 'Damaged');
	await saveNote(device, patient, 'Intact');
	corruptEntry(device, '/queue/');

	const relaunchedDevice = await device.relaunch();
	await relaunchedDevice.sync();

	expect((await pullAll(owner)).records.note).toMatchObject([
		{ text: 'First' },
		{ text: 'Intact' },
	]);
	expect(relaunchedDevice.listRejectedItems()).toMatchObject([{ kind: 'unreadable' }]);
});

test('records pulled while storage was full are stored once it has room', async () => {
	const { device, owner, space, patient } = await createSyncedPractice(server);
	await pushChanges(owner, [buildCreate(space, 'note', { patientId: patient.id, text: 'Second' })]);
	device.services.keyValueStore.setFull(true);
	await device.client.syncNow();

	device.services.keyValueStore.setFull(false);
	await device.sync();

	expect((await device.relaunch()).listNoteTexts()).toEqual(['First', 'Second']);
});

test('a kill after any storage write of a sync loses and duplicates nothing', async () => {
	let isInterrupted = true;
	for (let writeCount = 0; isInterrupted; writeCount += 1) {
		const { device, owner, space, patient, note } = await createSyncedPractice(server);
		const { createRecord, updateRecord } = device.getActions();
		await updateRecord('note', await saveNote(device, patient, 'Local'), { text: 'Local edit' });
		await createRecord(
			'evaluation',
			buildEvaluation({ patientId: patient.id, answers: { q1: 1 } }),
		);
		await pushChanges(owner, [
			buildCreate(space, 'note', { patientId: patient.id, text: 'Remote' }),
			buildDelete('note', note),
		]);
		device.services.keyValueStore.setWriteLimit(writeCount);
		await device.client.syncNow();
		isInterrupted = device.getState('sync').error?.code === 'storage_failed';

		const relaunchedDevice = await device.relaunch();
		const offlineTexts = relaunchedDevice.listNoteTexts();
		await relaunchedDevice.sync();

		const finalDevice = await relaunchedDevice.relaunch();
		expect(offlineTexts).toContain('Local edit');
		expect(finalDevice.listNoteTexts()).toEqual(['Local edit', 'Remote']);
		expect(finalDevice.listRejectedItems()).toMatchObject([{ entity: 'evaluation' }]);
		expect([...finalDevice.listPendingItems(), ...finalDevice.listRecords('conflict')]).toEqual([]);
	}
});

test('a kill while two edits leave the queue does not show the earlier one', async () => {
	const { device, note } = await createSyncedPractice(server);
	for (const text of ['Earlier', 'Later']) {
		const openedRecord = device.getTable('note').getRecord(note.id);
		await device.getActions().updateRecord('note', openedRecord, { text });
	}
	// One write for the cache, and one for the first removal from the queue.
	device.services.keyValueStore.setWriteLimit(2);
	await device.client.syncNow();

	const relaunchedDevice = await device.relaunch();

	expect(relaunchedDevice.listPendingItems()).toHaveLength(1);
	expect(relaunchedDevice.listNoteTexts()).toEqual(['Later']);
});

test('a rejected change leaves the queue even when the cache cannot be written', async () => {
	const { device, owner, patient, note } = await createSyncedPractice(server);
	await saveNote(device, patient, 'Accepted');
	await device.getActions().updateRecord('note', note, { text: 'Rejected' });
	await pushChanges(owner, [buildDelete('note', note)]);
	const { keyValueStore } = device.services;
	const { multiSet } = keyValueStore;
	keyValueStore.multiSet = async (entries) => {
		if (entries.some(([key]) => key.includes('/records/'))) throw new Error('disk is full');
		await multiSet(entries);
	};

	await device.client.syncNow();

	expect(device.listPendingItems()).toMatchObject([{ change: { payload: { text: 'Accepted' } } }]);
});
