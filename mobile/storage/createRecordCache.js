import { ENTITY_NAMES } from '@curvalis/domain/entities';

import { createSegmentLog } from './createSegmentLog.js';
import { filterNames } from './entryNames.js';

export const RECORDS_DIRECTORY = 'records';

/** Keeps the confirmed records of one entity in one space equal in `table` and in storage. */
function createCollection({ storage, allNames, table, spaceId, entity }) {
	const directory = `${RECORDS_DIRECTORY}/${spaceId}/${entity}`;
	const log = createSegmentLog({
		storage,
		directory,
		names: filterNames(allNames, directory),
		isCurrent: (record) => table.getConfirmedRecord(record.id) === record,
	});

	function setRecords(records) {
		for (const record of records) table.setConfirmedRecord(record.id, record);
	}

	return {
		spaceId,
		entity,
		getRecord: table.getConfirmedRecord,
		listRecords: table.listConfirmedRecords,
		listPatientRecordIds: table.listPatientRecordIds,
		listStoredCopies: log.listCopies,
		flush: log.flush,

		/** Returns the names of the unreadable segments. */
		async loadRecords() {
			const { records, unreadableNames } = await log.loadRecords();
			setRecords(records);
			table.refreshOverlays();
			return unreadableNames;
		},

		putRecords(records) {
			setRecords(records);
			log.appendRecords(records);
		},

		removeRecords(ids) {
			const cachedIds = ids.filter((id) => table.getConfirmedRecord(id));
			for (const id of cachedIds) table.setConfirmedRecord(id, undefined);
			log.eraseRecords(cachedIds);
		},
	};
}

/**
 * Returns the cache of confirmed server records. A change to a collection applies in memory at
 * once; `flush` shows it to the screens and stores it.
 */
export function createRecordCache({ storage, allNames, store }) {
	const { getTable, publishChanges, markLoaded } = store.getState();
	const collectionsBySpace = new Map();
	const unreadableNames = [];

	/** Returns one collection per entity, patients first. */
	function listCollections(spaceId) {
		if (!collectionsBySpace.has(spaceId)) {
			const collections = ENTITY_NAMES.map((entity) =>
				createCollection({ storage, allNames, table: getTable(spaceId, entity), spaceId, entity }),
			);
			collectionsBySpace.set(spaceId, collections);
		}
		return collectionsBySpace.get(spaceId);
	}

	function getCollection(spaceId, entity) {
		return listCollections(spaceId)[ENTITY_NAMES.indexOf(entity)];
	}

	for (const name of filterNames(allNames, RECORDS_DIRECTORY)) listCollections(name.split('/')[1]);

	return {
		getCollection,
		listCollections,
		listSpaceIds: () => [...collectionsBySpace.keys()],

		/**
		 * Reads the entities that are not loaded yet, patients first. Unreadable segments are removed
		 * only after `resetCursor()` has resolved, so that their records are pulled again.
		 */
		async loadRecords({ resetCursor }) {
			for (const entity of ENTITY_NAMES) {
				if (store.getState().loadedEntities.includes(entity)) continue;
				for (const spaceId of collectionsBySpace.keys()) {
					unreadableNames.push(...(await getCollection(spaceId, entity).loadRecords()));
				}
				markLoaded(entity);
			}
			if (unreadableNames.length > 0) {
				await resetCursor();
				await storage.removeEntries(unreadableNames.splice(0));
			}
		},

		/** Tries every collection even if one fails: on full storage, a removal frees space. */
		async flush() {
			publishChanges();
			const collections = [...collectionsBySpace.values()].flat();
			const outcomes = await Promise.allSettled(collections.map(({ flush }) => flush()));
			const failure = outcomes.find(({ status }) => status === 'rejected');
			if (failure) throw failure.reason;
		},
	};
}
