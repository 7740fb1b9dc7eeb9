import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSyncNow } from '@/hooks/useSyncNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Shows the offline state and unsent work. Renders nothing when all is synced. */
export function SyncBanner({ className }) {
	const { t } = useTranslation();
	const { isOnline, pendingCount, rejectedCount } = useSyncStatus();
	const syncNow = useSyncNow();
	const messages = [
		!isOnline && t('sync.banner.offline'),
		pendingCount > 0 && t('sync.banner.pending', { count: pendingCount }),
		rejectedCount > 0 && t('sync.banner.rejected', { count: rejectedCount }),
	].filter(Boolean);
	if (messages.length === 0) return null;

	return (
		<Notice
			tone={rejectedCount > 0 ? 'warning' : 'tint'}
			icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
			title={messages.join(' · ')}
			onPress={() => syncNow()}
			className={className}
		/>
	);
}
