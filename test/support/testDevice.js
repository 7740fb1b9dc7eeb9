import { CURRENT_SPACE_PREFERENCE } from '../../mobile/storage/loadPreferences.js';
import { createClient } from '../../mobile/sync/createClient.js';
import { pushRecord } from './changes.js';
import { buildNote } from './factories.js';
import { createPractice } from './practice.js';
import { createTestServices } from './testServices.js';

/** Returns the app's real client on `services`, with shortcuts for `space`. It syncs on request. */
export function createDevice(services, space) {
	const client = createClient(services);
	const getSession = () => client.sessionStore.getState();
	const getAccount = () => getSession().account;
	const getState = (storeName) => getSession().stores[storeName].getState();
	const getTable = (entity) => getState('records').getTable(space.id, entity);

	return {
		client,
		services,
		getSession,
		getAccount,
		getState,
		getTable,
		getActions: () => getAccount().getRecordActions(space.id),
		listRecords: (entity) => getTable(entity).listRecords(),
		listNoteTexts: () =>
			getTable('note')
				.listRecords()
				.map(({ text }) => text)
				.sort(),
		listPendingItems: () => getState('queue').items,
		listRejectedItems: () => getState('rejected').items,
		sync: () => getAccount().engine.sync(),

		/** Returns a new client with the same storage and its cache loaded, as after a kill. */
		async relaunch() {
			services.keyValueStore.setWriteLimit(Infinity);
			const device = createDevice(services, space);
			await device.client.restoreSession();
			await device.getAccount()?.engine.loadCache();
			return device;
		},
	};
}

/** Returns a new device on which the API `user` has signed in, synced and selected `space`. */
export async function createTestDevice({
	server,
	user,
	space,
	services = createTestServices({ apiUrl: server.url }),
}) {
	const device = createDevice(services, space);
	await device.client.signIn(user);
	await device.sync();
	const spaceId = (space ?? device.getState('sync').spaces[0])?.id;
	await device.getAccount().preferences.setPreference(CURRENT_SPACE_PREFERENCE, spaceId);
	return device;
}

/** Creates a space with one patient and the note "First", and opens it on the owner's device. */
export async function createSyncedPractice(server) {
	const { owner, space, patient } = await createPractice(server);
	const noteValues = buildNote({ patientId: patient.id, text: 'First' });
	const note = await pushRecord(owner, space, 'note', noteValues);
	const device = await createTestDevice({ server, user: owner, space });
	return { owner, space, patient, note, device };
}

export function saveNote(device, patient, text) {
	return device.getActions().createRecord('note', { patientId: patient.id, text });
}

export function saveNoteDraft(device, patient, text) {
	const scope = { spaceId: patient.spaceId, entity: 'note', patientId: patient.id, key: 'new' };
	const id = Object.values(scope).join('/');
	return device.getAccount().drafts.putItems([{ id, ...scope, value: { text } }]);
}
