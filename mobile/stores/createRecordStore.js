import { createStore } from 'zustand/vanilla';

import { createRecordTable } from './createRecordTable.js';

/**
 * Returns the zustand store of synced records. A writer mutates the tables and then calls
 * `publishChanges`; a component re-renders only if the record or list that it selects changed.
 */
export function createRecordStore({ userId, catalogue }) {
	const tables = new Map();

	function getTable(spaceId, entity) {
		const key = `${spaceId}/${entity}`;
		if (!tables.has(key)) {
			const getTemplate = (id, version) =>
				getTable(spaceId, 'template').getRecord(id) ?? catalogue.getTemplate(id, version);
			tables.set(key, createRecordTable({ userId, getTemplate }));
		}
		return tables.get(key);
	}

	return createStore((set) => ({
		revision: 0,
		/** The entities whose cached records have been read from storage. */
		loadedEntities: [],

		getTable,

		publishChanges: () => set(({ revision }) => ({ revision: revision + 1 })),

		markLoaded: (entity) =>
			set(({ loadedEntities }) => ({ loadedEntities: [...loadedEntities, entity] })),
	}));
}
