import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { showErrorToast } from '@/lib/toast';

/** Returns `deleteConsultation(consultation)`, which asks first and then calls `onDeleted`. */
export function useDeleteConsultation(onDeleted) {
	const { t } = useTranslation();
	const confirmDeletion = useConfirmDeletion('consultation', onDeleted);

	async function deleteConsultation(consultation) {
		await confirmDeletion(consultation, {
			title: t('consultations.delete.title'),
			message: t('consultations.delete.message'),
			doneMessage: t('consultations.delete.done'),
		});
	}

	return useAsyncAction(deleteConsultation, { onError: showErrorToast }).run;
}
