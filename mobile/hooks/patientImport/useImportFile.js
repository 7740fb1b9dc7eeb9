import { useState } from 'react';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { readImportFile } from '@/lib/patientImport/readImportFile';

// Android's document providers give a CSV file any of these types.
const CSV_MIMES = [
	'text/*',
	'application/csv',
	'application/vnd.ms-excel',
	'application/octet-stream',
];

/** `selection` is the last picked `{ file, table }`, or `{ file, error }` if it was refused. */
export function useImportFile() {
	const { documentPicker, temporaryFiles } = useServices();
	const [selection, setSelection] = useState(null);
	const { run, isRunning, error } = useAsyncAction(async () => {
		const file = await documentPicker.pickFile(CSV_MIMES);
		if (!file) return;
		setSelection(null);
		setSelection({ file, ...(await readImportFile(temporaryFiles, file)) });
	});
	return { selection, pickFile: run, isPicking: isRunning, pickError: error };
}
