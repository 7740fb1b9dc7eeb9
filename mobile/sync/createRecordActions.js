import {
	buildCreateChange,
	buildDeleteChange,
	buildRestoreChange,
	buildUpdateChange,
} from '@curvalis/domain/sync/buildChange';

import { buildQueueItem } from './buildQueueItem.js';

/**
 * Returns the writes to the records of `spaceId`. Each resolves once its change is in encrypted
 * storage and shown, or rejects with a ChangeError or a StorageError and changes nothing.
 * `openedRecord` is the record as it was when the editor opened: conflicts are detected against it.
 */
export function createRecordActions({ services, queue, stores, spaceId }) {
	const { createId, clock } = services;
	const { getTable } = stores.records.getState();
	const createHeader = () => ({ id: createId(), createdAt: clock.now().toISOString() });

	async function createRecords(entity, valuesList) {
		const changes = valuesList.map((values) =>
			buildCreateChange({ ...createHeader(), spaceId, entity, entityId: createId(), values }),
		);
		await queue.putItems(changes.map((change) => buildQueueItem(change)));
		return changes.map(({ entityId }) => getTable(spaceId, entity).getRecord(entityId));
	}

	return {
		createRecords,

		async createRecord(entity, values) {
			const [record] = await createRecords(entity, [values]);
			return record;
		},

		async updateRecord(entity, openedRecord, values) {
			const change = buildUpdateChange({ ...createHeader(), entity, openedRecord, values });
			if (change) await queue.putItems([buildQueueItem(change, openedRecord)]);
		},

		async deleteRecord(entity, openedRecord) {
			const seenConflictIds = getTable(spaceId, 'conflict')
				.listRecords()
				.filter(({ entityId }) => entityId === openedRecord.id)
				.map(({ id }) => id);
			const change = buildDeleteChange({
				...createHeader(),
				entity,
				openedRecord,
				seenConflictIds,
			});
			await queue.putItems([buildQueueItem(change, openedRecord)]);
		},

		async restorePatient(openedRecord) {
			const change = buildRestoreChange({ ...createHeader(), openedRecord });
			await queue.putItems([buildQueueItem(change, openedRecord)]);
		},
	};
}
