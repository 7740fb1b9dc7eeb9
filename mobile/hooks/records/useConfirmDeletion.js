import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useRecordActions } from '@/hooks/records/useRecordActions';
import { showSuccessToast } from '@/lib/toast';

/**
 * Returns `confirmDeletion(record, { doneMessage, ...dialog })`. `dialog` goes to `useConfirm`.
 * If the user agrees, it deletes `record`, awaits `onDeleted` and shows `doneMessage`.
 */
export function useConfirmDeletion(entity, onDeleted) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { deleteRecord } = useRecordActions();

	return async function confirmDeletion(record, { doneMessage, ...dialog }) {
		const isConfirmed = await confirm({
			confirmLabel: t('common.delete'),
			isDestructive: true,
			...dialog,
		});
		if (!isConfirmed) return;

		await deleteRecord(entity, record);
		await onDeleted?.();
		showSuccessToast(doneMessage);
	};
}
