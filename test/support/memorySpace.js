import { randomUUID } from 'node:crypto';
import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { changeSchema } from '@curvalis/domain/schemas/change';
import { applyChanges } from '@curvalis/domain/sync/applyChanges';
import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { buildCreate } from './changes.js';

const catalogue = loadCatalogue();

/**
 * One space held in memory, on the same merge as the server unless `applyBatch` replaces it.
 * `records` maps entity -> array.
 */
export function createMemorySpace({ applyBatch = applyChanges } = {}) {
	const records = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, []]));
	const id = randomUUID();
	let storedOutcomes = [];
	let lostVersions = [];
	let counter = 0;

	/** `options` replace arguments of `applyChanges`, such as `userId` or `membership`. */
	function pushChanges(changes, options) {
		const batch = applyBatch({
			changes: changes.map((change) => changeSchema.parse(change)),
			records,
			counter,
			storedOutcomes,
			userId: 'owner',
			membership: { role: 'owner', permissions: {} },
			canPublishTemplate: () => true,
			catalogue,
			currentTime: new Date().toISOString(),
			createId: randomUUID,
			...options,
		});
		for (const [entity, changedRecords] of Object.entries(batch.changedRecords)) {
			const versions = [...(records[entity] ?? []), ...changedRecords];
			records[entity] = [...new Map(versions.map((record) => [record.id, record])).values()];
		}
		counter = batch.counter;
		storedOutcomes = [...storedOutcomes, ...batch.newOutcomes];
		return batch.results;
	}

	function pushChange(change, options) {
		return pushChanges([change], options)[0];
	}

	function createRecord(entity, payload, options) {
		const result = pushChange(buildCreate({ id }, entity, payload), options);
		if (result.error) throw new Error(`${entity} was rejected: ${result.error.message}`);
		return result.record;
	}

	/** The counter never decreases, so a lost version is never assigned again. */
	function restoreBackup(backup) {
		Object.assign(records, backup.records);
		storedOutcomes = backup.storedOutcomes;
		const lostRange = { spaceId: id, afterVersion: backup.counter, toVersion: counter };
		lostVersions = [...backup.lostVersions, lostRange];
	}

	return {
		id,
		records,
		pushChanges,
		pushChange,
		createRecord,
		restoreBackup,
		createBackup: () => ({ records: { ...records }, storedOutcomes, lostVersions, counter }),
		getCounter: () => counter,
		getLostVersions: () => lostVersions,
	};
}
