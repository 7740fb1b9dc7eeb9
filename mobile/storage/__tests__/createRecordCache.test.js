import { createTestServices } from '../../../test/support/testServices.js';
import { createRecordStore } from '../../stores/createRecordStore.js';
import { openAccountStorage } from '../accountStorage.js';
import { MAX_ENTRY_BYTES } from '../createEncryptedStore.js';
import { createRecordCache } from '../createRecordCache.js';

async function openCache(
	services = createTestServices({ apiUrl: null }),
	onStoreChange = () => {},
) {
	const storage = await openAccountStorage(services, 'user');
	const store = createRecordStore({ userId: 'user' });
	store.subscribe(onStoreChange);
	const cache = createRecordCache({ storage, allNames: await storage.listNames(), store });
	await cache.loadRecords({ resetCursor: async () => {} });
	const getCollection = (entity = 'note') => cache.getCollection('space', entity);

	return {
		services,
		listRecords: () => getCollection().listRecords(),
		listEntrySizes: () => [...services.keyValueStore.entries.values()].map(({ length }) => length),
		async storeRecords(records, entity) {
			getCollection(entity).putRecords(records);
			await cache.flush();
		},
		async removeRecords(ids) {
			getCollection().removeRecords(ids);
			await cache.flush();
		},
	};
}

function buildRecords(count, text = 'x'.repeat(400)) {
	return Array.from({ length: count }, (_, index) => ({ id: `record-${index}`, text }));
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test('editing one of many records writes only that record', async () => {
	const cache = await openCache();
	await cache.storeRecords(buildRecords(5000));
	const previousValues = new Set(cache.services.keyValueStore.entries.values());

	await cache.storeRecords([{ id: 'record-7', text: 'Edited' }]);

	const values = [...cache.services.keyValueStore.entries.values()];
	expect(values.filter((value) => !previousValues.has(value)).join('').length).toBeLessThan(200);
});

test('a kill while a record is erased does not leave its outdated copy as the latest', async () => {
	const cache = await openCache();
	await cache.storeRecords([{ id: 'record', text: 'Outdated' }]);
	await cache.storeRecords([{ id: 'record', text: 'Latest' }]);
	cache.services.keyValueStore.setWriteLimit(1);

	await expect(cache.removeRecords(['record'])).rejects.toThrow();

	expect((await openCache(cache.services)).listRecords()).toMatchObject([{ text: 'Latest' }]);
});

test('a write that fills the storage partway frees the space that it took', async () => {
	const cache = await openCache();
	const { keyValueStore } = cache.services;
	keyValueStore.multiSet = async ([firstEntry]) => {
		keyValueStore.entries.set(...firstEntry);
		throw new Error('database or disk is full');
	};

	await expect(cache.storeRecords(buildRecords(1000))).rejects.toThrow();

	expect(cache.listEntrySizes()).toEqual([]);
});

test('three-byte characters keep every entry within the size limit', async () => {
	const cache = await openCache();

	await cache.storeRecords(buildRecords(40, '病'.repeat(19_900)));

	expect(Math.max(...cache.listEntrySizes())).toBeLessThanOrEqual(MAX_ENTRY_BYTES);
});

test('many small writes are merged into few entries and lose no record', async () => {
	const cache = await openCache();

	for (const record of buildRecords(500)) await cache.storeRecords([record]);

	expect(cache.listEntrySizes().length).toBeLessThan(40);
	expect((await openCache(cache.services)).listRecords()).toHaveLength(500);
});

test('repeated edits keep storage bounded and reload as the latest copy', async () => {
	const cache = await openCache();
	const padding = 'x'.repeat(60_000);

	for (let version = 1; version <= 200; version += 1) {
		await cache.storeRecords([{ id: 'record', version, padding }]);
	}

	expect(sum(cache.listEntrySizes())).toBeLessThan(50 * padding.length);
	expect((await openCache(cache.services)).listRecords()).toMatchObject([{ version: 200 }]);
});

test('patients are published before any other entry is decrypted', async () => {
	const { services, storeRecords } = await openCache();
	await storeRecords(buildRecords(10), 'note');
	await storeRecords(buildRecords(10), 'patient');
	const events = [];
	function decrypt(key, sealedText) {
		events.push('decrypt');
		return services.cipher.decrypt(key, sealedText);
	}

	await openCache({ ...services, cipher: { decrypt } }, ({ loadedEntities }) =>
		events.push(loadedEntities.at(-1)),
	);

	expect(events.slice(0, 2)).toEqual(['decrypt', 'patient']);
});

test('an entry over the size limit is refused and not stored', async () => {
	const services = createTestServices({ apiUrl: null });
	const storage = await openAccountStorage(services, 'user');

	const write = storage.writeValue('draft', 'x'.repeat(MAX_ENTRY_BYTES));

	await expect(write).rejects.toMatchObject({ code: 'storage_failed' });
	expect(await storage.listNames()).toEqual([]);
});
