import { randomUUID } from 'node:crypto';
import { changeSchema } from '@curvalis/domain/schemas/change';
import { applyChanges } from '@curvalis/domain/sync/applyChanges';
import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import { buildCreate } from './changes.js';

const catalogue = loadCatalogue();

/** One space held in memory, on the same merge as the server. `records` maps entity -> array. */
export function createMemorySpace() {
	const records = {};
	const id = randomUUID();
	const storedOutcomes = [];
	let counter = 0;

	/** `options` replace arguments of `applyChanges`, such as `userId` or `membership`. */
	function pushChanges(changes, options) {
		const batch = applyChanges({
			changes: changes.map((change) => changeSchema.parse(change)),
			records,
			counter,
			storedOutcomes,
			userId: 'owner',
			membership: { role: 'owner', permissions: {} },
			canPublishTemplates: true,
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
		storedOutcomes.push(...batch.newOutcomes);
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

	return { id, records, pushChanges, pushChange, createRecord };
}
