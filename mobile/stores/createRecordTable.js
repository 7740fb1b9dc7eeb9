import { overlayChange } from '@curvalis/domain/sync/overlayChange';

const isLive = (record) => record !== undefined && !record.deletedAt;

/**
 * Holds the records of one entity in one space: the server's confirmed copies, with the pending
 * changes on top. The maps are mutated in place, so a write costs the same at any
 * size. Records and lists are immutable and keep their identity until their content changes.
 */
export function createRecordTable(overlayContext) {
	const confirmedRecords = new Map();
	/** Record id to `{ items, record }`: its queue items and the result of applying them. */
	const overlays = new Map();
	const idsByPatient = new Map();
	const cachedPatientLists = new Map();
	let cachedList = null;
	let cachedDeletedList = null;
	let cachedListsByPatient = null;

	function findRecord(id) {
		const overlay = overlays.get(id);
		return overlay ? overlay.record : confirmedRecords.get(id);
	}

	function listAllRecords() {
		if (overlays.size === 0) return [...confirmedRecords.values()];
		const createdIds = [...overlays.keys()].filter((id) => !confirmedRecords.has(id));
		return [...confirmedRecords.keys(), ...createdIds].map(findRecord);
	}

	/** Updates the patient index and the cached lists after record `id` was `previous`. */
	function reindexRecord(id, previous) {
		const patientId = findRecord(id)?.patientId;
		cachedList = null;
		cachedDeletedList = null;
		cachedListsByPatient = null;
		cachedPatientLists.delete(patientId);
		if (previous?.patientId === patientId) return;

		if (previous?.patientId) {
			cachedPatientLists.delete(previous.patientId);
			idsByPatient.get(previous.patientId).delete(id);
		}
		if (patientId) {
			if (!idsByPatient.has(patientId)) idsByPatient.set(patientId, new Set());
			idsByPatient.get(patientId).add(id);
		}
	}

	const applyItem = (record, { change }) => overlayChange(record, change, overlayContext);

	function setOverlay(id, items) {
		if (items.length === 0) overlays.delete(id);
		else overlays.set(id, { items, record: items.reduce(applyItem, confirmedRecords.get(id)) });
	}

	function setPendingItems(id, items) {
		const previous = findRecord(id);
		setOverlay(id, items);
		reindexRecord(id, previous);
	}

	const getPendingItems = (id) => overlays.get(id)?.items ?? [];

	function listPatientRecords(patientId) {
		if (!cachedPatientLists.has(patientId)) {
			const ids = [...(idsByPatient.get(patientId) ?? [])];
			cachedPatientLists.set(patientId, ids.map(findRecord).filter(isLive));
		}
		return cachedPatientLists.get(patientId);
	}

	return {
		listPatientRecords,
		getConfirmedRecord: (id) => confirmedRecords.get(id),
		listConfirmedRecords: () => [...confirmedRecords.values()],
		listPatientRecordIds: (patientId) => [...(idsByPatient.get(patientId) ?? [])],

		/** An undefined `record` removes the confirmed copy. */
		setConfirmedRecord(id, record) {
			const previous = findRecord(id);
			if (record) confirmedRecords.set(id, record);
			else confirmedRecords.delete(id);
			if (overlays.has(id)) setOverlay(id, getPendingItems(id));
			reindexRecord(id, previous);
		},

		/** Applies the pending changes again, once the templates that they use have loaded. */
		refreshOverlays() {
			for (const [id, { items }] of overlays) setPendingItems(id, items);
		},

		addPendingItem(item) {
			const { entityId } = item.change;
			setPendingItems(entityId, [...getPendingItems(entityId), item]);
		},

		removePendingItem(item) {
			const { entityId } = item.change;
			setPendingItems(
				entityId,
				getPendingItems(entityId).filter((pendingItem) => pendingItem !== item),
			);
		},

		getRecord(id) {
			const record = findRecord(id);
			return isLive(record) ? record : undefined;
		},

		listRecords() {
			cachedList ??= listAllRecords().filter(isLive);
			return cachedList;
		},

		/** Once their deletion is confirmed, only an owner's patients stay in this list. */
		listDeletedRecords() {
			cachedDeletedList ??= listAllRecords().filter((record) => record?.deletedAt);
			return cachedDeletedList;
		},

		/** Maps each patient id to its `listPatientRecords`. */
		groupRecordsByPatient() {
			cachedListsByPatient ??= new Map(
				[...idsByPatient.keys()].map((patientId) => [patientId, listPatientRecords(patientId)]),
			);
			return cachedListsByPatient;
		},
	};
}
