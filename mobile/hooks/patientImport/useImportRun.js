import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { savePatients } from '@/lib/patientImport/savePatients';

/** Saves the confirmed patients. `totalCount` is 0 until `start(patients)` is called. */
export function useImportRun() {
	const { haptics } = useServices();
	const { createRecords } = useRecordActions();
	const [patients, setPatients] = useState([]);
	const [savedCount, setSavedCount] = useState(0);
	const controllerRef = useRef(null);

	// A sign-out unmounts the screen, and nothing may be queued after it.
	useEffect(() => () => controllerRef.current?.abort(), []);

	const { run, isRunning, error } = useAsyncAction(async (confirmedPatients) => {
		controllerRef.current = new AbortController();
		const { signal } = controllerRef.current;
		setPatients(confirmedPatients);
		await savePatients(confirmedPatients.slice(savedCount), {
			createRecords,
			signal,
			onBatchSaved: (patientCount) => setSavedCount((count) => count + patientCount),
		});
		if (!signal.aborted) haptics.notifySuccess();
	});

	return {
		totalCount: patients.length,
		savedCount,
		isRunning,
		error,
		start: run,
		resume: () => run(patients),
		stop: () => controllerRef.current.abort(),
	};
}
