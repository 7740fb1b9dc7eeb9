import { upsertRecords } from '@curvalis/server/records/recordQueries';
import { resetSyncAfterRestore } from '@curvalis/server/sync/databaseRestore';

import { buildDelete, buildUpdate, pullAll, pushChanges } from '../../../test/support/changes.js';
import { createSyncedPractice, saveNote } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

/** Puts the space back to the moment when `note` was its latest write. */
async function restoreDatabase({ id, spaceId, version, text }) {
	const { pool } = server;
	await pool.query('UPDATE notes SET text = $2, version = $3 WHERE id = $1', [id, text, version]);
	await pool.query('DELETE FROM conflicts WHERE space_id = $1', [spaceId]);
	await pool.query('DELETE FROM notes WHERE space_id = $1 AND id <> $2', [spaceId, id]);
	await pool.query('UPDATE space_counters SET value = $2 WHERE space_id = $1', [spaceId, version]);
}

async function createSyncedWrites() {
	const practice = await createSyncedPractice(server);
	const { device, patient, note } = practice;
	await saveNote(device, patient, 'Lost note');
	await device.getActions().updateRecord('note', note, { text: 'Lost edit' });
	await device.sync();
	return practice;
}

async function createLostWrites() {
	const practice = await createSyncedWrites();
	await restoreDatabase(practice.note);
	await resetSyncAfterRestore(server.pool);
	return practice;
}

function listLostTexts(device) {
	return device.listRejectedItems().map(({ record }) => record.text);
}

async function retryAllItems(device) {
	const { retryItem } = device.getAccount().rejectedActions;
	for (const { id } of device.listRejectedItems()) await retryItem(id);
	await device.sync();
}

test('the writes that the server lost move to the rejected list', async () => {
	const { device } = await createLostWrites();

	await device.sync();

	expect(listLostTexts(device)).toEqual(['Lost edit', 'Lost note']);
	expect(device.listNoteTexts()).toEqual(['First']);
});

test('a relaunch in the middle of the new pull still finds the lost writes', async () => {
	const { device } = await createLostWrites();
	await device.getAccount().engine.pullPage();

	const relaunchedDevice = await device.relaunch();
	await relaunchedDevice.sync();

	expect(listLostTexts(relaunchedDevice)).toEqual(['Lost edit', 'Lost note']);
});

test.each([
	['edits the note', ({ note }) => buildUpdate('note', note, { text: 'Later edit' })],
	['deletes the note', ({ note }) => buildDelete('note', note)],
	['deletes the patient', ({ patient }) => buildDelete('patient', patient)],
])('the lost writes are kept when another device %s first', async (_, buildChange) => {
	const practice = await createLostWrites();
	await pushChanges(practice.owner, [buildChange(practice)]);

	await practice.device.sync();

	expect(listLostTexts(practice.device)).toEqual(['Lost edit', 'Lost note']);
});

test('a lost write is kept when the result of a push replaces it', async () => {
	const { device, owner, note } = await createLostWrites();
	await pushChanges(owner, [buildUpdate('note', note, { text: 'Later edit' })]);
	await device.getActions().updateRecord('note', note, { text: 'From an old draft' });

	await device.getAccount().engine.pushBatch();

	expect(listLostTexts(device)).toEqual(['Lost edit']);
});

test('the lost writes are found when the counter advanced before the reset', async () => {
	const { device, space, note } = await createSyncedWrites();
	await restoreDatabase(note);
	await server.pool.query('UPDATE space_counters SET value = 100 WHERE space_id = $1', [space.id]);
	await resetSyncAfterRestore(server.pool);

	await device.sync();

	expect(listLostTexts(device)).toEqual(['Lost edit', 'Lost note']);
});

test('the text that only a lost conflict held moves to the rejected list', async () => {
	const { device, owner, note } = await createSyncedPractice(server);
	const edits = ['Replaced', 'Latest'].map((text) => buildUpdate('note', note, { text }));
	await pushChanges(owner, edits);
	await device.sync();
	await restoreDatabase(note);
	await resetSyncAfterRestore(server.pool);

	await device.sync();

	expect(device.listRejectedItems()).toMatchObject([
		{ record: { text: 'Latest' } },
		{ kind: 'draft', entity: 'note', reason: 'server_restored', draft: { text: 'Replaced' } },
	]);
});

test('a lost allergy is kept when the restore also undoes the deletion of its patient', async () => {
	const { device, patient } = await createSyncedPractice(server);
	await device.getActions().updateRecord('patient', patient, { allergies: ['Latex'] });
	await device.getActions().deleteRecord('patient', device.listRecords('patient')[0]);
	await device.sync();
	await upsertRecords(server.pool, 'patient', [patient]);
	await resetSyncAfterRestore(server.pool);

	await device.sync();

	expect(device.listRejectedItems()).toMatchObject([{ record: { allergies: ['Latex'] } }]);
});

test('a reset without a restore lists nothing as lost', async () => {
	const { device } = await createSyncedWrites();
	await resetSyncAfterRestore(server.pool);

	await device.sync();

	expect(device.listRejectedItems()).toEqual([]);
});

test('retrying the lost writes puts them back on the server', async () => {
	const { device, owner } = await createLostWrites();
	await device.sync();

	await retryAllItems(device);

	const { records } = await pullAll(owner);
	expect(records).toMatchObject({
		note: [{ text: 'Lost edit' }, { text: 'Lost note' }],
		conflict: [],
	});
});

test('retrying a lost edit keeps a text written since the restore as a conflict', async () => {
	const { device, owner, note } = await createLostWrites();
	await pushChanges(owner, [buildUpdate('note', note, { text: 'Later edit' })]);
	await device.sync();

	await retryAllItems(device);

	expect(device.listRecords('conflict')).toMatchObject([{ replacedValue: 'Later edit' }]);
});
