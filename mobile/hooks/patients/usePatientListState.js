import { createContext, useContext } from 'react';

export const PatientListStateContext = createContext(null);

/**
 * Returns `{ query, setQuery, filter, setFilter, scrollOffsetRef }` of the space's patient list.
 */
export function usePatientListState() {
	return useContext(PatientListStateContext);
}
