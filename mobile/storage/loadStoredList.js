import { createMutex } from './createMutex.js';
import { createNameSequence, filterNames } from './entryNames.js';

/**
 * Loads an ordered list of items, each with an `id` and its own entry under `directory`, into the
 * `items` of the zustand `store`. Every later change reaches storage first and `store` second.
 * An unreadable entry is left in storage and listed in `unreadableNames`.
 */
export async function loadStoredList({ storage, allNames, directory, store }) {
	const names = filterNames(allNames, directory);
	const entries = await storage.readEntries(names);
	const readableEntries = entries.filter(({ isReadable }) => isReadable);
	const namesById = new Map(readableEntries.map(({ name, value }) => [value.id, name]));
	const itemsById = new Map(readableEntries.map(({ value }) => [value.id, value]));
	const createName = createNameSequence(directory, names);
	const runExclusive = createMutex();

	function publishItems() {
		store.setState({ items: [...itemsById.values()] });
	}

	async function removeEntries(ids) {
		const storedIds = ids.filter((id) => namesById.has(id));
		await storage.removeEntries(storedIds.map((id) => namesById.get(id)));
		for (const id of storedIds) {
			namesById.delete(id);
			itemsById.delete(id);
		}
	}

	async function writeEntries(items) {
		const newIds = items.map(({ id }) => id).filter((id) => !namesById.has(id));
		for (const id of newIds) namesById.set(id, createName());
		try {
			await storage.writeEntries(
				items.map((item) => ({ name: namesById.get(item.id), json: JSON.stringify(item) })),
			);
		} catch (error) {
			// The caller reports a failure, so no part of the write may appear after a restart.
			await removeEntries(newIds);
			throw error;
		}
		for (const item of items) itemsById.set(item.id, item);
	}

	publishItems();

	return {
		unreadableNames: entries.filter(({ isReadable }) => !isReadable).map(({ name }) => name),
		getItem: (id) => itemsById.get(id),
		listItems: () => store.getState().items,

		/** Appends the new `items` and replaces those whose id is already listed. */
		async putItems(items) {
			if (items.length === 0) return;
			await runExclusive(() => writeEntries(items));
			publishItems();
		},

		async removeItems(ids) {
			if (ids.length === 0) return;
			await runExclusive(() => removeEntries(ids));
			publishItems();
		},

		/** Resolves once the changes requested so far have ended. */
		waitForWrites: () => runExclusive(() => {}),
	};
}
