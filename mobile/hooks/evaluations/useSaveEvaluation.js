import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConsultationLink } from '@/hooks/consultations/useConsultationLink';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { useServices } from '@/hooks/useServices';
import { dismissToEvaluation } from '@/lib/evaluations/evaluationNavigation';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';
import { showSuccessToast } from '@/lib/toast';

/**
 * Returns the `useAsyncAction` that saves `form`, the result of `useEvaluationForm(target)`, and
 * then leaves through `leaveForm`, the result of `useDiscardGuard`.
 */
export function useSaveEvaluation({ target, form, leaveForm }) {
	const { template, evaluation, consultationId } = target;
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { createRecord, updateRecord } = useRecordActions();
	const linkRecord = useConsultationLink(consultationId);
	// If linking or clearing the draft fails, the retry updates this record instead of adding another.
	const savedRecordRef = useRef(null);

	async function writeRecord() {
		const baseRecord = savedRecordRef.current ?? form.openedEvaluation;
		if (baseRecord) {
			await updateRecord('evaluation', baseRecord, form.values);
			savedRecordRef.current = { ...baseRecord, ...form.values };
		} else {
			savedRecordRef.current = await createRecord('evaluation', form.values);
		}
		return savedRecordRef.current.id;
	}

	async function saveEvaluation() {
		const evaluationId = await writeRecord();
		await linkRecord('evaluation', evaluationId);
		await form.clearDraft();
		haptics.notifySuccess();

		if (evaluation) {
			leaveForm();
			showSuccessToast(t('evaluations.form.corrected'));
		} else if (consultationId && form.answerState.result.alerts.length === 0) {
			leaveForm();
			showSuccessToast(t('evaluations.form.linked', { title: formatSeriesTitle({ template }) }));
		} else {
			leaveForm(() => dismissToEvaluation(evaluationId));
		}
	}

	return useAsyncAction(saveEvaluation, { onError: () => haptics.notifyError() });
}
