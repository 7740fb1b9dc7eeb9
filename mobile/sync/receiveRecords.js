import isEqual from 'lodash/isEqual.js';

/** The owner's copy of a soft-deleted patient keeps its content, and so is not a tombstone. */
const isTombstone = (record) => Boolean(record.deletedAt) && record.updatedAt === undefined;

/** A permission change alters a patient's fields and a consultation's links, but no version. */
function isSameCopy(cachedRecord, record) {
	return cachedRecord?.version === record.version && isEqual(cachedRecord, record);
}

/** Groups `[entity, record]` pairs by collection, keeping the last copy of each record. */
function groupByCollection(cache, entityRecords) {
	const groups = new Map();
	for (const [entity, record] of entityRecords) {
		const collection = cache.getCollection(record.spaceId, entity);
		if (!groups.has(collection)) groups.set(collection, new Map());
		groups.get(collection).set(record.id, record);
	}
	return groups;
}

async function removeChildren({ cache, restoreDetector }, spaceId, patients, lostVersions) {
	for (const collection of cache.listCollections(spaceId)) {
		const ids = patients.flatMap(({ id }) => collection.listPatientRecordIds(id));
		await restoreDetector.observeRemovals(collection, ids, lostVersions);
		collection.removeRecords(ids);
	}
}

/**
 * Puts the server's copies, as `[entity, record]` pairs, in the cache. The caller flushes it.
 * Requests never overlap, so a received copy is always the server's latest.
 */
export async function receiveRecords(context, entityRecords, lostVersions = []) {
	const { cache, restoreDetector } = context;
	for (const [collection, recordsById] of groupByCollection(cache, entityRecords)) {
		const records = [...recordsById.values()];
		await restoreDetector.observeRecords(collection, records, lostVersions);

		const isNew = (record) => !isSameCopy(collection.getRecord(record.id), record);
		collection.putRecords(records.filter((record) => !isTombstone(record) && isNew(record)));
		collection.removeRecords(records.filter(isTombstone).map(({ id }) => id));
		if (collection.entity === 'patient') {
			const deletedPatients = records.filter(({ deletedAt }) => deletedAt);
			await removeChildren(context, collection.spaceId, deletedPatients, lostVersions);
		}
	}
}
