import { subHours } from 'date-fns/subHours';

import { buildDelete, buildUpdate, pullAll, pushChanges } from '../../../test/support/changes.js';
import {
	buildEvaluation,
	buildPhq9Answers,
	buildTemplate,
} from '../../../test/support/factories.js';
import {
	createSyncedPractice,
	createTestDevice,
	saveNote,
} from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { ApiError } from '../../api/ApiError.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

/** Makes the device's pushes fail with `error` when `predicate(changes)` holds. */
function failPushes(device, predicate, error) {
	const { api } = device.getSession();
	const { post } = api;
	api.post = (path, body) =>
		predicate(body.changes) ? Promise.reject(new ApiError(error)) : post(path, body);
}

describe('saving', () => {
	test('a note saved offline is still shown after a relaunch', async () => {
		const { device, patient } = await createSyncedPractice(server);
		device.services.network.setOnline(false);

		await saveNote(device, patient, 'Offline');

		expect((await device.relaunch()).listNoteTexts()).toEqual(['First', 'Offline']);
	});

	test('an evaluation has its total and band before it is pushed', async () => {
		const { device, patient } = await createSyncedPractice(server);
		const values = buildEvaluation({ patientId: patient.id, answers: buildPhq9Answers(22) });

		const evaluation = await device.getActions().createRecord('evaluation', values);

		expect(evaluation).toMatchObject({ total: 22, bandPriority: 'high' });
	});

	test('a pending evaluation of a custom template has its total after a relaunch', async () => {
		const { device, patient } = await createSyncedPractice(server);
		const { createRecord } = device.getActions();
		const template = await createRecord('template', buildTemplate());
		const values = { patientId: patient.id, templateId: template.id, answers: { pain: 14 } };
		await createRecord('evaluation', buildEvaluation(values));

		const relaunchedDevice = await device.relaunch();

		expect(relaunchedDevice.listRecords('evaluation')).toMatchObject([{ total: 14 }]);
	});

	test('on full storage a save rejects and shows nothing', async () => {
		const { device, patient } = await createSyncedPractice(server);
		device.services.keyValueStore.setFull(true);

		await expect(saveNote(device, patient, 'Second')).rejects.toMatchObject({
			code: 'storage_failed',
		});

		expect(device.listNoteTexts()).toEqual(['First']);
	});
});

describe('pushing', () => {
	test('a create and two edits reach a second device in order, with no conflict', async () => {
		const { device, owner, space, patient } = await createSyncedPractice(server);
		const { id } = await saveNote(device, patient, 'Version 1');
		for (const text of ['Version 2', 'Version 3']) {
			await device
				.getActions()
				.updateRecord('note', device.getTable('note').getRecord(id), { text });
		}

		await device.sync();

		const secondDevice = await createTestDevice({ server, user: owner, space });
		expect(secondDevice.listNoteTexts()).toEqual(['First', 'Version 3']);
		expect(secondDevice.listRecords('conflict')).toEqual([]);
	});

	test('a push whose response is lost is applied once', async () => {
		const { device, owner, patient } = await createSyncedPractice(server);
		await saveNote(device, patient, 'Second');
		device.services.network.dropNextResponse();
		await expect(device.sync()).rejects.toMatchObject({ code: 'network_error' });

		await device.sync();

		const { records } = await pullAll(owner);
		expect(records).toMatchObject({ note: [{ text: 'First' }, { text: 'Second' }], conflict: [] });
		expect([...device.listPendingItems(), ...device.listRejectedItems()]).toEqual([]);
	});

	test('two offline edits of one note keep both texts', async () => {
		const { device, owner, space, note } = await createSyncedPractice(server);
		const secondDevice = await createTestDevice({ server, user: owner, space });
		await device.getActions().updateRecord('note', note, { text: 'From the phone' });
		await secondDevice.getActions().updateRecord('note', note, { text: 'From the tablet' });

		await device.sync();
		await secondDevice.sync();

		expect(secondDevice.listNoteTexts()).toEqual(['From the tablet']);
		expect(secondDevice.listRecords('conflict')).toMatchObject([
			{ replacedValue: 'From the phone' },
		]);
	});

	test('an edit from a device whose clock is an hour slow replaces an earlier text', async () => {
		const { device, owner, note } = await createSyncedPractice(server);
		device.services.clock.now = () => subHours(new Date(), 1);
		await device.getActions().updateRecord('note', note, { text: 'Edited' });

		await device.sync();

		const { records } = await pullAll(owner);
		expect(records).toMatchObject({ note: [{ text: 'Edited' }], conflict: [] });
	});

	test('allergies added offline on two devices reach both', async () => {
		const { device, owner, space, patient } = await createSyncedPractice(server);
		const secondDevice = await createTestDevice({ server, user: owner, space });
		await device.getActions().updateRecord('patient', patient, { allergies: ['Latex'] });
		await secondDevice.getActions().updateRecord('patient', patient, { allergies: ['Iodine'] });

		await device.sync();
		await secondDevice.sync();
		await device.sync();

		const expectedPatients = [{ allergies: ['Latex', 'Iodine'] }];
		expect(device.listRecords('patient')).toMatchObject(expectedPatients);
		expect(secondDevice.listRecords('patient')).toMatchObject(expectedPatients);
	});

	test("an offline edit and delete do not erase another device's unseen text", async () => {
		const { device, owner, note } = await createSyncedPractice(server);
		await device.getActions().updateRecord('note', note, { text: 'Mine' });
		await device.getActions().deleteRecord('note', device.getTable('note').getRecord(note.id));
		await pushChanges(owner, [buildUpdate('note', note, { text: 'Unseen' })]);

		await device.sync();

		expect(device.listRecords('conflict')).toMatchObject([{ replacedValue: 'Unseen' }]);
		expect(device.listRejectedItems()).toMatchObject([{ reason: 'record_changed' }]);
	});

	test('a replayed edit of a note that is now hidden does not bring back its old text', async () => {
		const { device, owner, patient, note } = await createSyncedPractice(server);
		await device.getActions().updateRecord('note', note, { text: 'Edited' });
		device.services.network.dropNextResponse();
		await device.client.syncNow();
		await pushChanges(owner, [buildDelete('patient', patient)]);

		await device.getAccount().engine.pushBatch();

		expect(device.listNoteTexts()).toEqual([]);
	});

	test('a queue longer than one batch is pushed completely', async () => {
		const { device, owner, patient } = await createSyncedPractice(server);
		const valuesList = Array(1200).fill({ patientId: patient.id, text: 'Imported' });
		await device.getActions().createRecords('note', valuesList);

		await device.sync();

		expect((await pullAll(owner)).records.note).toHaveLength(1201);
	});

	test('a server error on push does not stop the pull', async () => {
		const { device, owner, patient, note } = await createSyncedPractice(server);
		await saveNote(device, patient, 'Second');
		await pushChanges(owner, [buildDelete('note', note)]);
		failPushes(device, () => true, { code: 'internal_error', status: 500 });

		await expect(device.sync()).rejects.toMatchObject({ status: 500 });

		expect(device.listNoteTexts()).toEqual(['Second']);
	});
});

describe('rejections', () => {
	async function createRejectedNote() {
		const practice = await createSyncedPractice(server);
		const { device, owner, patient, note } = practice;
		await pushChanges(owner, [buildDelete('patient', patient)]);
		await device.sync();
		await device.getActions().updateRecord('note', note, { text: 'Edited' });
		await device.sync();
		return { ...practice, item: device.listRejectedItems()[0] };
	}

	test('an invalid change is listed with its reason and does not block the others', async () => {
		const { device, owner, patient } = await createSyncedPractice(server);
		await saveNote(device, patient, 'Before');
		const invalidValues = buildEvaluation({ patientId: patient.id, answers: { q1: 1 } });
		await device.getActions().createRecord('evaluation', invalidValues);
		await saveNote(device, patient, 'After');

		await device.sync();

		expect((await pullAll(owner)).records.note).toHaveLength(3);
		expect(device.listRejectedItems()).toMatchObject([
			{ entity: 'evaluation', reason: 'validation_failed' },
		]);
	});

	test('a request refused as a whole rejects only the change that caused it', async () => {
		const { device, patient } = await createSyncedPractice(server);
		for (const text of ['Before', 'Refused', 'After']) await saveNote(device, patient, text);
		const hasRefusedChange = (changes) => changes.some(({ payload }) => payload.text === 'Refused');
		failPushes(device, hasRefusedChange, { code: 'validation_failed', status: 400 });

		await device.sync();

		expect(device.listRejectedItems()).toMatchObject([
			{ change: { payload: { text: 'Refused' } } },
		]);
	});

	test('a rejected edit does not bring back a note of a deleted patient', async () => {
		const { device, item } = await createRejectedNote();

		expect(item.reason).toBe('patient_deleted');
		expect(device.listNoteTexts()).toEqual([]);
	});

	test('a retry applies the change once its cause is gone', async () => {
		const { device, owner, patient, item } = await createRejectedNote();
		await device.getActions().restorePatient(patient);

		await device.getAccount().rejectedActions.retryItem(item.id);
		await device.sync();

		expect((await pullAll(owner)).records.note).toMatchObject([{ text: 'Edited' }]);
		expect(device.listRejectedItems()).toEqual([]);
	});

	test('two simultaneous retries queue the change once', async () => {
		const { device, item } = await createRejectedNote();
		const { retryItem } = device.getAccount().rejectedActions;

		await Promise.all([retryItem(item.id), retryItem(item.id)]);

		expect(device.listPendingItems()).toHaveLength(1);
	});

	test('a discarded change does not return after a relaunch', async () => {
		const { device, item } = await createRejectedNote();

		await device.getAccount().rejectedActions.discardItem(item.id);

		expect((await device.relaunch()).listRejectedItems()).toEqual([]);
	});
});
