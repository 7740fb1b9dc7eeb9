import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordActions } from '@/hooks/useRecordActions';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** Returns the entries of the viewer's menu that the member may use. */
export function useAttachmentMenu(attachment) {
	const { t } = useTranslation();
	const confirm = useConfirm();
	const { canEdit } = usePermissions();
	const { deleteRecord } = useRecordActions();

	async function confirmDelete() {
		const isConfirmed = await confirm({
			title: t('documents.delete.title', { title: attachment.title }),
			message: t('documents.delete.message'),
			confirmLabel: t('documents.delete.confirm'),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await deleteRecord('attachment', attachment);
		showSuccessToast(t('documents.delete.done'));
		navigateBack();
	}

	const deletion = useAsyncAction(confirmDelete, { onError: showErrorToast });
	if (!canEdit('documents')) return [];
	return [
		{
			label: t('documents.rename'),
			icon: 'create-outline',
			onPress: () =>
				router.navigate({
					pathname: '/rename-attachment',
					params: { attachmentId: attachment.id },
				}),
		},
		{
			label: t('common.delete'),
			icon: 'trash-outline',
			isDestructive: true,
			onPress: deletion.run,
		},
	];
}
