import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRecordActions } from '@/hooks/useRecordActions';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** Returns `deleteConsultation(consultation)`, which asks first and then calls `onDeleted`. */
export function useDeleteConsultation(onDeleted) {
	const { t } = useTranslation();
	const { deleteRecord } = useRecordActions();
	const confirm = useConfirm();

	async function deleteConsultation(consultation) {
		const isConfirmed = await confirm({
			title: t('consultations.delete.title'),
			message: t('consultations.delete.message'),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await deleteRecord('consultation', consultation);
		await onDeleted();
		showSuccessToast(t('consultations.delete.done'));
	}

	return useAsyncAction(deleteConsultation, { onError: showErrorToast }).run;
}
