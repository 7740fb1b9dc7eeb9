import { ENTITY_NAMES } from '../entities.js';

/**
 * The working copy of one space's records during a batch. `records` maps an entity to an array and
 * is not modified. Each write takes the next value of the space's counter as its `version`.
 */
export function createRecordSet(records, initialCounter) {
	const recordsByEntity = new Map(
		ENTITY_NAMES.map((entity) => [
			entity,
			new Map(records[entity]?.map((record) => [record.id, record])),
		]),
	);
	let counter = initialCounter;

	function listRecords(entity) {
		return [...recordsByEntity.get(entity).values()];
	}

	function writeRecord(entity, record) {
		counter += 1;
		const versionedRecord = { ...record, version: counter };
		recordsByEntity.get(entity).set(record.id, versionedRecord);
		return versionedRecord;
	}

	function getChangedRecords() {
		const isChanged = (record) => record.version > initialCounter;
		return Object.fromEntries(
			ENTITY_NAMES.map((entity) => [entity, listRecords(entity).filter(isChanged)]),
		);
	}

	return {
		getRecord: (entity, id) => recordsByEntity.get(entity).get(id),
		getCounter: () => counter,
		listRecords,
		writeRecord,
		getChangedRecords,
	};
}
