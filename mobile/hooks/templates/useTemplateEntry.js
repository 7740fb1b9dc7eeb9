import { useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { formatFormError } from '@/lib/templates/formatTemplate';

/**
 * Edits the entry at `index` of the builder's `field`, 'items' or 'bands'. For an index past the
 * end, `newEntry` is appended at its first change, so that an untouched one leaves nothing behind.
 */
export function useTemplateEntry({ editor, field, setEntries, index, newEntry }) {
	const { haptics } = useServices();
	const entries = editor.values[field];
	const entry = entries[index] ?? newEntry;
	const path = `${field}.${index}`;
	const [isValidated, setIsValidated] = useState(Boolean(editor.check.getErrorCode(path)));

	function replaceEntry(changedEntry) {
		setEntries([...entries.slice(0, index), changedEntry, ...entries.slice(index + 1)]);
	}

	return {
		entry,
		hasErrors: isValidated && Boolean(editor.check.getErrorCode(path)),
		replaceEntry,
		changeEntry: (changes) => replaceEntry({ ...entry, ...changes }),
		getError: (subpath) =>
			isValidated ? formatFormError(editor.check, `${path}.${subpath}`) : undefined,

		/** Calls `onValid`, or else starts showing the entry's errors. */
		submitEntry(onValid) {
			if (entries[index] && !editor.check.getErrorCode(path)) {
				onValid();
				return;
			}
			haptics.notifyError();
			replaceEntry(entry);
			setIsValidated(true);
		},
	};
}
