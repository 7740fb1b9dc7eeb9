import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useRejectedActions } from '@/hooks/sync/useRejectedActions';
import { showErrorToast } from '@/lib/toast';

/** Retries the rejected `items` in their original order, so that a patient precedes its notes. */
export function RetryAllButton({ items }) {
	const { t } = useTranslation();
	const { retryItem } = useRejectedActions();
	const retryableItems = items.filter(({ canRetry }) => canRetry);

	async function retryAll() {
		for (const { id } of retryableItems) await retryItem(id);
	}

	const retry = useAsyncAction(retryAll, { onError: showErrorToast });
	if (retryableItems.length < 2) return null;
	return (
		<Button
			variant="plain"
			label={t('sync.retryAll')}
			isLoading={retry.isRunning}
			onPress={() => retry.run()}
		/>
	);
}
