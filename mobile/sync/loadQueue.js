import { loadStoredList } from '../storage/loadStoredList.js';

/** Splits `items` into groups: the first change of each record, then the second, and so on. */
function groupByChangeIndex(items) {
	const groups = [];
	const changeCounts = new Map();
	for (const item of items) {
		const changeIndex = changeCounts.get(item.change.entityId) ?? 0;
		changeCounts.set(item.change.entityId, changeIndex + 1);
		(groups[changeIndex] ??= []).push(item);
	}
	return groups;
}

/**
 * Loads the queue of pending changes, whose items are `{ id, change, patientId }`, and keeps the
 * overlays of the record tables equal to it.
 */
export async function loadQueue({ storage, allNames, stores }) {
	const list = await loadStoredList({ storage, allNames, directory: 'queue', store: stores.queue });
	const { getTable, publishChanges } = stores.records.getState();
	const getItemTable = ({ change }) => getTable(change.spaceId, change.entity);

	function addOverlays(items) {
		for (const item of items) getItemTable(item).addPendingItem(item);
		publishChanges();
	}

	addOverlays(list.listItems());

	return {
		...list,

		async putItems(items) {
			await list.putItems(items);
			addOverlays(items);
		},

		/**
		 * Removes the changes of a record oldest first. One removal is not atomic, and an older change
		 * that outlived a newer one would hide it after a kill.
		 */
		async removeItems(ids) {
			for (const items of groupByChangeIndex(ids.map(list.getItem))) {
				await list.removeItems(items.map(({ id }) => id));
				for (const item of items) getItemTable(item).removePendingItem(item);
				publishChanges();
			}
		},
	};
}
