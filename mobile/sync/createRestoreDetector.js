import { ENTITIES, FREE_TEXT_FIELDS } from '@curvalis/domain/entities';

import { buildLostRecord } from './rejectedItems.js';

function hasUserContent(entity, record) {
	// Tombstones and patient stubs have no `updatedAt`, unlike the owner's deleted patients.
	if (record.updatedAt === undefined) return false;
	return entity !== 'conflict' || (!record.resolvedAt && FREE_TEXT_FIELDS.includes(record.field));
}

/** `lostVersions` are the ranges that the server gave out after a backup that it then restored. */
function isVersionLost({ spaceId, version }, lostVersions) {
	return lostVersions.some(
		(range) =>
			range.spaceId === spaceId && version > range.afterVersion && version <= range.toVersion,
	);
}

/** Returns whether the server's `record` lacks a write that `cachedRecord` has. */
function isRolledBack({ entity, cachedRecord, record, lostVersions }) {
	const isLost = isVersionLost(cachedRecord, lostVersions);
	if (record.deletedAt) return isLost;

	// The ranges are incomplete if the restored database took writes before its sync was reset.
	const isOlder =
		record.version < cachedRecord.version ||
		(record.version === cachedRecord.version && record.updatedAt !== cachedRecord.updatedAt);
	const isDifferent = (field) =>
		JSON.stringify(record[field]) !== JSON.stringify(cachedRecord[field]);
	return (
		(isLost || isOlder) &&
		hasUserContent(entity, record) &&
		ENTITIES[entity].editableFields.some(isDifferent)
	);
}

/**
 * Copies to the rejected list the records that the server lost in a database restore, since the
 * device may hold their only copy. A new epoch makes the server send a space again from zero;
 * each cached record of that space is unconfirmed until it has been received again.
 */
export function createRestoreDetector({ services, cache, rejected, checkpoint }) {
	const unconfirmedRecords = new Map();
	let { epochs } = checkpoint.getValue();

	function preserveRecords(lostRecords) {
		const rejectedAt = services.clock.now().toISOString();
		return rejected.putItems(
			lostRecords
				.filter(({ entity, record }) => hasUserContent(entity, record))
				.map(({ entity, record }) => buildLostRecord(entity, record, rejectedAt)),
		);
	}

	/** Records that were purged, or dropped with their patient, need no confirmation. */
	function listUnconfirmedRecords() {
		return [...unconfirmedRecords].flatMap(([{ entity, getRecord }, ids]) =>
			[...ids].map((id) => ({ entity, record: getRecord(id) })).filter(({ record }) => record),
		);
	}

	return {
		getEpochs: () => epochs,
		isVerifying: () => unconfirmedRecords.size > 0,

		observeEpochs(spaces) {
			for (const space of spaces.filter(({ id, syncEpoch }) => epochs[id] !== syncEpoch)) {
				for (const collection of cache.listCollections(space.id)) {
					const ids = new Set(collection.listRecords().map(({ id }) => id));
					if (ids.size > 0) unconfirmedRecords.set(collection, ids);
				}
			}
			epochs = Object.fromEntries(spaces.map(({ id, syncEpoch }) => [id, syncEpoch]));
		},

		/** Must resolve before the server's `records` replace the copies in `collection`. */
		async observeRecords(collection, records, lostVersions) {
			const { entity } = collection;
			const lostRecords = [];
			for (const record of records) {
				const cachedRecord = collection.getRecord(record.id);
				if (cachedRecord && isRolledBack({ entity, cachedRecord, record, lostVersions })) {
					lostRecords.push({ entity, record: cachedRecord });
				}
				unconfirmedRecords.get(collection)?.delete(record.id);
			}
			await preserveRecords(lostRecords);
		},

		/** Must resolve before the records `ids` are dropped from `collection` with their patient. */
		observeRemovals({ entity, getRecord }, ids, lostVersions) {
			return preserveRecords(
				ids
					.map((id) => ({ entity, record: getRecord(id) }))
					.filter(({ record }) => record && isVersionLost(record, lostVersions)),
			);
		},

		/** Removes from the cache the records that are still unconfirmed once all has been pulled. */
		async finishVerification() {
			await preserveRecords(listUnconfirmedRecords());
			for (const [collection, ids] of unconfirmedRecords) collection.removeRecords([...ids]);
			unconfirmedRecords.clear();
		},
	};
}
