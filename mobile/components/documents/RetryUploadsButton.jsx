import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRetryUpload } from '@/hooks/documents/useRetryUpload';
import { hasFailed } from '@/sync/attachments/uploadItems';

/** Retries those of the upload queue's `items` that have failed. */
export function RetryUploadsButton({ items }) {
	const { t } = useTranslation();
	const retryUploads = useRetryUpload();
	const failedIds = items.filter(hasFailed).map(({ id }) => id);
	if (failedIds.length === 0) return null;
	return (
		<Button
			variant="plain"
			label={t(failedIds.length > 1 ? 'sync.retryAll' : 'common.retry')}
			onPress={() => retryUploads(failedIds)}
		/>
	);
}
