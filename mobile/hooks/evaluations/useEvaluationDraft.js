import { readInputs } from '@curvalis/domain/evaluations/answerInputs';
import { useCallback, useState } from 'react';
import { useDraft } from '@/hooks/records/useDraft';

/** Option indexes differ between versions. Each version of a custom template has its own id. */
function getVersionKey(template) {
	return template.familyId ? template.id : `${template.id}.v${template.version}`;
}

/** The form restores `inputs`. `answers` lets "Not sent" show the draft like an evaluation. */
function buildDraft(template, values) {
	const answers = readInputs(template, values.inputs);
	return { templateId: template.id, templateVersion: template.version, answers, ...values };
}

/**
 * The stored draft of one patient's score, side and site, or of the correction of `evaluation`.
 * `openedEvaluation` is that record as it was when the correction began, before a restart too.
 * `storeDraft(null)` removes the draft. Without `patientId` nothing is stored, because such a draft
 * could later be saved to the wrong patient.
 */
export function useEvaluationDraft({
	template,
	patientId,
	side,
	site,
	consultationId,
	evaluation,
}) {
	const key = evaluation?.id ?? [getVersionKey(template), side, site].filter(Boolean).join('.');
	const storedDraft = useDraft({ entity: 'evaluation', patientId, key });
	const { draft, saveDraft, clearDraft } = storedDraft;
	const [initialDraft] = useState(draft);
	const [openedEvaluation, setOpenedEvaluation] = useState(storedDraft.openedRecord ?? evaluation);
	const [draftError, setDraftError] = useState(null);

	const storeDraft = useCallback(
		(values) => {
			if (!patientId) return;
			const origin = { initialSide: side, initialSite: site, consultationId };
			const write = values
				? saveDraft(buildDraft(template, { ...values, ...origin }), openedEvaluation)
				: clearDraft();
			write.then(() => setDraftError(null), setDraftError);
		},
		[patientId, template, side, site, consultationId, openedEvaluation, saveDraft, clearDraft],
	);

	return {
		initialDraft,
		openedEvaluation,
		reopenEvaluation: () => setOpenedEvaluation(evaluation),
		draftError,
		storeDraft,
		clearDraft,
	};
}
