import { useMemo, useRef, useState } from 'react';
import { PatientListStateContext } from '@/hooks/patients/usePatientListState';

/** The Patients tab and the record each render the list, and it must look like a single one. */
export function PatientListStateProvider({ children }) {
	const [query, setQuery] = useState('');
	const [filter, setFilter] = useState('all');
	const scrollOffsetRef = useRef(0);
	const state = useMemo(
		() => ({ query, setQuery, filter, setFilter, scrollOffsetRef }),
		[query, filter],
	);
	return <PatientListStateContext value={state}>{children}</PatientListStateContext>;
}
