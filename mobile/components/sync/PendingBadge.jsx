import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

/** Marks a record with a change that has not reached the server. */
export function PendingBadge() {
	const { t } = useTranslation();
	return <Badge icon="cloud-upload-outline" label={t('sync.pendingMark')} />;
}
