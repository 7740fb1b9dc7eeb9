import { signInUser } from '../../../test/support/apiUsers.js';
import { pullAll } from '../../../test/support/changes.js';
import { createSyncedPractice, saveNote, saveNoteDraft } from '../../../test/support/testDevice.js';
import { startTestServer } from '../../../test/support/testServer.js';

let server;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

async function createUnsentWork() {
	const practice = await createSyncedPractice(server);
	await saveNote(practice.device, practice.patient, 'Unsent note');
	await saveNoteDraft(practice.device, practice.patient, 'Unfinished draft');
	return practice;
}

const listStorageKeys = (device) => [...device.services.keyValueStore.entries.keys()];

test('raw storage holds no name, text, address or token', async () => {
	const { device, owner } = await createUnsentWork();

	// Also decoded, so that base64 alone does not pass for encryption.
	const rawStorage = [...device.services.keyValueStore.entries]
		.flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64').toString()])
		.join('\n');

	const secrets = [
		'Moreau',
		'Unsent note',
		'Unfinished',
		'Clinic A',
		owner.user.email,
		owner.token,
	];
	expect(secrets.filter((secret) => rawStorage.includes(secret))).toEqual([]);
});

test('a cached session opens offline with its spaces, drafts and preferences', async () => {
	const { device, owner, space } = await createUnsentWork();
	await device.getAccount().preferences.setPreference('currentSpaceId', space.id);
	device.services.network.setOnline(false);

	const { getSession, getState } = await device.relaunch();

	expect(getSession()).toMatchObject({ status: 'signedIn', user: owner.user });
	expect(getState('sync').spaces).toMatchObject([{ name: 'Clinic A' }]);
	expect(getState('drafts').items).toMatchObject([{ value: { text: 'Unfinished draft' } }]);
	expect(getState('preferences')).toEqual({ currentSpaceId: space.id });
});

test('a token that outlived a reinstall is deleted instead of used', async () => {
	const { device, owner } = await createSyncedPractice(server);
	device.services.keyValueStore.entries.clear();

	const reinstalledDevice = await device.relaunch();

	expect(reinstalledDevice.getSession().status).toBe('signedOut');
	expect(JSON.stringify([...device.services.keyStore.entries])).not.toContain(owner.token);
});

describe('signing out', () => {
	test('leaves nothing on the device, even offline', async () => {
		const { device } = await createUnsentWork();
		device.services.network.setOnline(false);

		await device.client.signOut();

		expect([...listStorageKeys(device), ...device.services.keyStore.entries]).toEqual([]);
	});

	test('invalidates the token', async () => {
		const { device, owner } = await createSyncedPractice(server);

		await device.client.signOut();

		expect((await owner.get('/spaces')).status).toBe(401);
	});

	test('stops a sync in progress from writing afterwards', async () => {
		const { device } = await createUnsentWork();

		await Promise.all([device.client.syncNow(), device.client.signOut()]);

		expect(listStorageKeys(device)).toEqual([]);
	});

	test('shows the next account no record, draft or queued change of the first', async () => {
		const { device } = await createUnsentWork();
		await device.client.signOut();

		await device.client.signIn(await signInUser(server));
		await device.getAccount().engine.loadCache();

		expect(device.listRecords('patient')).toEqual([]);
		expect(device.getState('drafts').items).toEqual([]);
		expect(device.listPendingItems()).toEqual([]);
	});
});

describe('an expired token', () => {
	async function createExpiredSession() {
		const practice = await createUnsentWork();
		await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [practice.owner.user.id]);
		await practice.device.client.syncNow();
		return practice;
	}

	test('signs the user out with the reason', async () => {
		const { device } = await createExpiredSession();

		expect(device.getSession()).toMatchObject({
			status: 'signedOut',
			signOutReason: 'unauthenticated',
		});
	});

	test('keeps the queue for the same user', async () => {
		const { device, owner } = await createExpiredSession();
		const returningOwner = await signInUser(server, { email: owner.user.email });

		await device.client.signIn(returningOwner);
		await device.sync();

		expect((await pullAll(returningOwner)).records.note).toHaveLength(2);
	});

	test('does not hand the queue to another user', async () => {
		const { device } = await createExpiredSession();

		await device.client.signIn(await signInUser(server));

		expect(device.listPendingItems()).toEqual([]);
	});
});

test('a revoked session erases the confirmed records and keeps the unsent work', async () => {
	const { device, owner } = await createUnsentWork();
	await server.pool.query('UPDATE sessions SET revoked_at = now() WHERE user_id = $1', [
		owner.user.id,
	]);

	await device.client.syncNow();

	const directories = listStorageKeys(device).map((key) => key.split('/')[3]);
	expect(directories.sort()).toEqual(['drafts', 'lock', 'preferences', 'profile', 'queue']);
});

test('an account that was deleted elsewhere leaves nothing on the device', async () => {
	const { device, owner, space } = await createUnsentWork();
	await owner.delete(`/spaces/${space.id}`).expect(204);
	await owner.delete('/me', { email: owner.user.email }).expect(204);

	await device.client.syncNow();

	expect([...listStorageKeys(device), ...device.services.keyStore.entries]).toEqual([]);
});
