import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/ui/useConfirm';

/** Returns a `useConfirm` function that already has the texts of "Discard your changes?". */
export function useConfirmDiscard() {
	const { t } = useTranslation();
	const confirm = useConfirm();

	return (dialog) =>
		confirm({
			title: t('common.discard.title'),
			message: t('common.discard.message'),
			confirmLabel: t('common.discard.confirm'),
			cancelLabel: t('common.discard.cancel'),
			isDestructive: true,
			...dialog,
		});
}
