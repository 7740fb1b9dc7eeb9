import { useCallback, useState } from 'react';
import { useDraft } from '@/hooks/useDraft';

/** Option indexes differ between versions. Each version of a custom template has its own id. */
function isDraftOfVersion(draft, template) {
	return Boolean(template.familyId) || draft.templateVersion === template.version;
}

/**
 * The stored draft of one patient's score and side, or of the correction of `evaluation`.
 * `storeDraft(null)` removes it. Without `patientId` nothing is stored, because such a draft could
 * later be saved to the wrong patient.
 */
export function useEvaluationDraft({ template, patientId, side, evaluation }) {
	const key = evaluation?.id ?? [template.id, side].filter(Boolean).join('.');
	const { draft, saveDraft, clearDraft } = useDraft({ entity: 'evaluation', patientId, key });
	const [initialDraft] = useState(draft && isDraftOfVersion(draft, template) ? draft : null);
	const [draftError, setDraftError] = useState(null);
	const { id: templateId, version: templateVersion } = template;

	const storeDraft = useCallback(
		async (values) => {
			if (!patientId) return;
			try {
				await (values ? saveDraft({ templateId, templateVersion, ...values }) : clearDraft());
				setDraftError(null);
			} catch (error) {
				setDraftError(error);
			}
		},
		[patientId, templateId, templateVersion, saveDraft, clearDraft],
	);

	return { initialDraft, draftError, storeDraft, clearDraft };
}
