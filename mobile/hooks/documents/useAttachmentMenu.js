import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useConfirmDeletion } from '@/hooks/records/useConfirmDeletion';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { navigateBack } from '@/lib/navigateBack';
import { showErrorToast } from '@/lib/toast';

/** Returns the entries of the viewer's menu that the member may use. */
export function useAttachmentMenu(attachment) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();
	const confirmDeletion = useConfirmDeletion('attachment', navigateBack);

	async function deleteAttachment() {
		await confirmDeletion(attachment, {
			title: t('documents.delete.title', { title: attachment.title }),
			message: t('documents.delete.message'),
			confirmLabel: t('documents.delete.confirm'),
			doneMessage: t('documents.delete.done'),
		});
	}

	const deletion = useAsyncAction(deleteAttachment, { onError: showErrorToast });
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
