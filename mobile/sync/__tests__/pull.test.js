import { addMember, signInUser } from '../../../test/support/apiUsers.js';
import {
	buildCreate,
	buildDelete,
	buildRestore,
	buildUpdate,
	pushChanges,
} from '../../../test/support/changes.js';
import {
	createSyncedPractice,
	createTestDevice,
	saveNoteDraft,
} from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

function listStorageKeys(device, substring) {
	return [...device.services.keyValueStore.entries.keys()].filter((key) => key.includes(substring));
}

describe('records', () => {
	test('a pull interrupted between two pages resumes after a relaunch', async () => {
		const { device, owner, space, patient } = await createSyncedPractice(server);
		const values = { patientId: patient.id, text: 'x'.repeat(15_000) };
		await pushChanges(
			owner,
			Array.from({ length: 300 }, () => buildCreate(space, 'note', values)),
		);
		const firstPage = await device.getAccount().engine.pullPage();

		const relaunchedDevice = await device.relaunch();
		await relaunchedDevice.sync();

		expect(firstPage.hasMore).toBe(true);
		expect(relaunchedDevice.listRecords('note')).toHaveLength(301);
	});

	test('a tombstone erases every stored copy of the record', async () => {
		const { device, owner, note } = await createSyncedPractice(server);
		const [{ record }] = await pushChanges(owner, [buildUpdate('note', note, { text: 'Edited' })]);
		await device.sync();
		await pushChanges(owner, [buildDelete('note', record)]);

		await device.sync();

		expect(listStorageKeys(device, '/note/')).toEqual([]);
	});

	test('a deleted patient takes their records with them', async () => {
		const { device, owner, patient } = await createSyncedPractice(server);
		await pushChanges(owner, [buildDelete('patient', patient)]);

		await device.sync();

		expect([...device.listRecords('patient'), ...device.listRecords('note')]).toEqual([]);
	});

	test('a restored patient brings their records back', async () => {
		const { device, owner, patient } = await createSyncedPractice(server);
		await pushChanges(owner, [buildDelete('patient', patient)]);
		await device.sync();
		await pushChanges(owner, [buildRestore(patient)]);

		await device.sync();

		expect(device.listNoteTexts()).toEqual(['First']);
	});

	test('an incoming edit does not hide a pending one', async () => {
		const { device, owner, note } = await createSyncedPractice(server);
		await device.getActions().updateRecord('note', note, { text: 'Pending' });
		await pushChanges(owner, [buildUpdate('note', note, { text: 'Incoming' })]);

		await device.getAccount().engine.pullPage();

		expect(device.listNoteTexts()).toEqual(['Pending']);
	});
});

describe('permission changes', () => {
	async function createMemberDevice(permissions = { identity: 'edit', notes: 'edit' }) {
		const practice = await createSyncedPractice(server);
		const member = await signInUser(server);
		await addMember(server, practice.space, member, { permissions });
		return {
			...practice,
			member,
			device: await createTestDevice({ server, user: member, space: practice.space }),
		};
	}

	function changePermissions(member, permissions) {
		return server.pool.query(
			`UPDATE memberships SET permissions = permissions || $2, sync_epoch = gen_random_uuid()
			WHERE user_id = $1`,
			[member.user.id, permissions],
		);
	}

	test('a hidden section is erased from storage', async () => {
		const { device, member } = await createMemberDevice();
		await changePermissions(member, { notes: 'none' });

		await device.sync();

		expect(listStorageKeys(device, '/note/')).toEqual([]);
		expect(device.listRejectedItems()).toEqual([]);
	});

	test('a hidden section is erased even when storage is full', async () => {
		const { device, member } = await createMemberDevice();
		await changePermissions(member, { notes: 'none' });
		device.services.keyValueStore.setFull(true);

		await expect(device.sync()).rejects.toMatchObject({ code: 'storage_failed' });

		expect(listStorageKeys(device, '/note/')).toEqual([]);
	});

	test('a hidden section is erased while full storage keeps a change in the queue', async () => {
		const { device, member, patient } = await createMemberDevice();
		await device.getActions().updateRecord('patient', patient, { contacts: 'Daughter' });
		await changePermissions(member, { notes: 'none' });
		device.services.keyValueStore.setFull(true);

		await device.client.syncNow();

		expect(listStorageKeys(device, '/note/')).toEqual([]);
	});

	test('a grant that is cached, interrupted by a kill and then withdrawn is erased', async () => {
		const { device, member } = await createMemberDevice({ identity: 'view' });
		await changePermissions(member, { notes: 'view' });
		device.services.keyValueStore.setWriteLimit(1);
		await device.client.syncNow();
		await changePermissions(member, { notes: 'none' });

		const relaunchedDevice = await device.relaunch();
		await relaunchedDevice.sync();

		expect(listStorageKeys(device, '/note/')).toEqual([]);
		expect(relaunchedDevice.listRejectedItems()).toEqual([]);
	});

	test('hiding identity leaves no name in the decrypted storage', async () => {
		const { device, member } = await createMemberDevice();
		await changePermissions(member, { identity: 'none' });

		await device.sync();

		const { storage } = device.getAccount();
		const entries = await storage.readEntries(await storage.listNames());
		expect(JSON.stringify(entries)).not.toContain('Moreau');
		expect(device.listRecords('patient')).toHaveLength(1);
	});

	test('a new grant brings the older records and the full patient', async () => {
		const { device, member } = await createMemberDevice({ calendar: 'view' });
		await changePermissions(member, { identity: 'view', notes: 'view' });

		await device.sync();

		expect(device.listNoteTexts()).toEqual(['First']);
		expect(device.listRecords('patient')).toMatchObject([{ lastName: 'Moreau' }]);
	});

	test.each(['sync', 'pullPage'])(
		'%s keeps an edit in a hidden section without its base values',
		async (step) => {
			const { device, member, note } = await createMemberDevice();
			await device.getActions().updateRecord('note', note, { text: 'Mine' });
			await changePermissions(member, { notes: 'none' });

			await device.getAccount().engine[step]();

			expect(device.listRejectedItems()).toMatchObject([
				{ reason: 'forbidden', change: { payload: { text: 'Mine' }, baseValues: undefined } },
			]);
		},
	);

	test('a draft in a hidden section moves to the rejected list', async () => {
		const { device, member, patient } = await createMemberDevice();
		await saveNoteDraft(device, patient, 'Unfinished');
		await changePermissions(member, { notes: 'none' });

		await device.sync();

		expect(device.listRejectedItems()).toMatchObject([{ draft: { text: 'Unfinished' } }]);
		expect(device.getState('drafts').items).toEqual([]);
	});

	test('a space that is no longer listed is erased from storage', async () => {
		const { device, member, space } = await createMemberDevice();
		await server.pool.query('DELETE FROM memberships WHERE user_id = $1', [member.user.id]);

		await device.sync();

		expect(listStorageKeys(device, space.id)).toEqual([]);
	});
});
