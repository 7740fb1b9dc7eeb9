// The fixture is the raw storage of a test device in format 1. Every release must open it, so a
// failure here calls for a migration, never for a new fixture.
import { readFileSync } from 'node:fs';

import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { decodeCursor } from '@curvalis/server/sync/cursor';

import { createMemorySpace } from '../../../test/support/memorySpace.js';
import { createDevice } from '../../../test/support/testDevice.js';
import { createTestServices } from '../../../test/support/testServices.js';
import { CHECKPOINT_ENTRY_NAME } from '../loadCheckpoint.js';

const fixture = JSON.parse(readFileSync(new URL('fixtures/format1.json', import.meta.url)));

let device;
beforeEach(async () => {
	const services = createTestServices({ apiUrl: null });
	services.network.setOnline(false);
	await services.keyValueStore.multiSet(Object.entries(fixture.keyValueStore));
	for (const entry of Object.entries(fixture.keyStore)) await services.keyStore.setItem(...entry);
	for (const [path, base64] of Object.entries(fixture.fileStore)) {
		await services.fileStore.writeFile(path, Buffer.from(base64, 'base64'));
	}
	device = await createDevice(services, { id: fixture.spaceId }).relaunch();
});

test('the session opens offline on the selected space', () => {
	expect(device.getSession().user.displayName).toBe('Dr Alex Martin');
	expect(device.getState('sync').spaces).toMatchObject([{ name: 'Clinic A', role: 'owner' }]);
	expect(device.getState('preferences').currentSpaceId).toBe(fixture.spaceId);
});

test.each([
	['patient', [{ lastName: 'Moreau', allergies: ['Latex'] }]],
	['note', [{ text: 'Cached note' }, { text: 'Queued note, edited' }]],
	['evaluation', [{ total: 9 }, { total: 22 }]],
	['treatment', [{ drugName: 'Sertraline' }]],
	['consultation', []],
	['conflict', [{ replacedValue: 'Replaced text' }]],
])('the %s records are those of the cache with the queue applied', (entity, expectedRecords) => {
	expect(device.listRecords(entity)).toMatchObject(expectedRecords);
});

test('the draft keeps its text and the record that it was opened on', () => {
	expect(device.getState('drafts').items).toMatchObject([
		{ value: { text: 'Unfinished draft' }, openedRecord: { text: 'Cached note' } },
	]);
});

test('the unsent attachment keeps its file', async () => {
	const [attachment] = device.listRecords('attachment');

	const bytes = await device.getAccount().attachments.readBytes(attachment);

	expect(Buffer.from(bytes).toString()).toContain('Unsent file');
});

test('the rejected list keeps the content and reason of each item', () => {
	expect(device.listRejectedItems()).toMatchObject([
		{ kind: 'record', reason: 'server_restored', record: { text: 'Lost in a restore' } },
		{ kind: 'draft', reason: 'forbidden', draft: { text: 'Draft in a hidden section' } },
		{ kind: 'change', reason: 'record_deleted', change: { payload: { text: 'Rejected edit' } } },
	]);
});

test("the server's merge applies every queued change", () => {
	const records = Object.fromEntries(
		ENTITY_NAMES.map((entity) => [entity, device.getTable(entity).listConfirmedRecords()]),
	);
	const changes = device.listPendingItems().map(({ change }) => change);

	const results = createMemorySpace().pushChanges(changes, { records });

	expect(results.map(({ status }) => status)).toEqual(Array(5).fill('applied'));
});

test('the server accepts the stored cursor', async () => {
	const { cursor } = await device.getAccount().storage.readValue(CHECKPOINT_ENTRY_NAME);

	expect(Object.keys(decodeCursor(cursor).positions)).toEqual([fixture.spaceId]);
});
