import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';

/**
 * Holds a report's `selection`, covering message included, in a draft with a discard guard. Each
 * consultation and evaluation has its own draft. The result is also a `draftForm` for DraftNotice.
 */
export function useReportDraft({ patientId, consultationId, evaluationId, getInitialSelection }) {
	const key = evaluationId ?? consultationId ?? patientId;
	const { draft, saveDraft, clearDraft } = useDraft({ entity: 'report', patientId, key });
	const [baseSelection, setBaseSelection] = useState(getInitialSelection);
	const [selection, setSelection] = useState(draft?.selection ?? baseSelection);
	const [isRestored, setIsRestored] = useState(draft !== null);
	const [draftError, setDraftError] = useState(null);
	const isDirty = !isEqual(selection, baseSelection);
	useDiscardGuard(isDirty, { onDiscard: clearDraft, canKeepDraft: !draftError });

	useEffect(() => {
		const write = isDirty ? saveDraft({ selection, consultationId, evaluationId }) : clearDraft();
		write.then(() => setDraftError(null), setDraftError);
	}, [isDirty, selection, consultationId, evaluationId, saveDraft, clearDraft]);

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
