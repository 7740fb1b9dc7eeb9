import { loadStoredList } from '../storage/loadStoredList.js';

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

		async removeItems(ids) {
			const items = ids.map(list.getItem);
			await list.removeItems(ids);
			for (const item of items) getItemTable(item).removePendingItem(item);
			publishChanges();
		},
	};
}
