import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useEffect, useState } from 'react';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useDraft } from '@/hooks/records/useDraft';

/** Adds the records that are preselected only now, such as a treatment started since the draft. */
function restoreSelection({ selection, preselectedIds }, initialSelection) {
	const newRecordIds = difference(initialSelection.recordIds, preselectedIds);
	return { ...selection, recordIds: union(selection.recordIds, newRecordIds) };
}

/**
 * Holds a report's `selection`, covering message included, in a draft with a discard guard. Each
 * consultation and evaluation has its own draft. The result is also a `draftForm` for DraftNotice.
 */
export function useReportDraft({ patientId, consultationId, evaluationId, getInitialSelection }) {
	const key = evaluationId ?? consultationId ?? patientId;
	const { draft, saveDraft, clearDraft } = useDraft({ entity: 'report', patientId, key });
	const [initialSelection] = useState(getInitialSelection);
	const [baseSelection, setBaseSelection] = useState(initialSelection);
	const [selection, setSelection] = useState(() =>
		draft ? restoreSelection(draft, initialSelection) : initialSelection,
	);
	const [isRestored, setIsRestored] = useState(draft !== null);
	const [draftError, setDraftError] = useState(null);
	const isDirty = !isEqual(selection, baseSelection);
	useDiscardGuard(isDirty, { onDiscard: clearDraft, canKeepDraft: !draftError });

	useEffect(() => {
		const preselectedIds = initialSelection.recordIds;
		const value = { selection, preselectedIds, consultationId, evaluationId };
		const write = isDirty ? saveDraft(value) : clearDraft();
		write.then(() => setDraftError(null), setDraftError);
	}, [isDirty, selection, initialSelection, consultationId, evaluationId, saveDraft, clearDraft]);

	function resetForm() {
		setSelection(baseSelection);
		setIsRestored(false);
	}

	function markSaved() {
		setBaseSelection(selection);
		setIsRestored(false);
	}

	return { selection, setSelection, isDirty, isRestored, draftError, resetForm, markSaved };
}
