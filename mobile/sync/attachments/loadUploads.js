import { createStore } from 'zustand/vanilla';

import { UPLOADS_DIRECTORY } from '../../storage/accountStorage.js';
import { loadStoredList } from '../../storage/loadStoredList.js';
import { UPLOAD_FORMAT_VERSION } from './uploadItems.js';

/**
 * Loads the upload queue into `stores.uploads`. Each item is also an overlay of the attachment
 * table, so an unsent attachment shows wherever a stored one does.
 */
export async function loadUploads({ storage, allNames, stores }) {
	const store = createStore(() => ({ items: [] }));
	const { getTable, publishChanges } = stores.records.getState();
	const listItems = () => stores.uploads.getState().items;

	function publishItems(storedItems) {
		const previousItems = new Set(listItems());
		const items = storedItems.filter((item) => item.formatVersion === UPLOAD_FORMAT_VERSION);
		const addedItems = items.filter((item) => !previousItems.has(item) && !item.deletedAt);
		for (const item of items) previousItems.delete(item);

		for (const item of previousItems) getTable(item.spaceId, 'attachment').removePendingItem(item);
		for (const item of addedItems) getTable(item.spaceId, 'attachment').addPendingItem(item);
		stores.uploads.setState({ items });
		publishChanges();
	}

	store.subscribe(({ items }) => publishItems(items));
	const list = await loadStoredList({ storage, allNames, directory: UPLOADS_DIRECTORY, store });

	return {
		...list,
		listItems,
		listItemsOfAnyVersion: list.listItems,
		getItem: (id) => listItems().find((item) => item.id === id),
	};
}
