import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/hooks/useClient';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { formatDateTime } from '@/lib/formatDate';
import { formatSyncSummary, getSyncAppearance } from '@/lib/sync/formatSyncSummary';

export function SyncStatusCard() {
	const { t } = useTranslation();
	const { clock } = useServices();
	const { isSyncing, lastSyncedAt } = useSyncStatus();
	const { syncNow } = useClient();
	const summary = useSyncSummary();
	const summaryText = formatSyncSummary(summary);
	const isUpToDate = !summaryText && lastSyncedAt !== null;

	return (
		<Card className="gap-3 p-3.5">
			<View className="flex-row items-center gap-3">
				{isUpToDate ? (
					<Avatar size="large" icon="cloud-done-outline" tone="success" />
				) : (
					<Avatar size="large" {...getSyncAppearance(summary)} />
				)}
				<View className="flex-1">
					<Text variant="rowTitle" aria-live="polite">
						{summaryText || t(isUpToDate ? 'sync.upToDate' : 'sync.syncing')}
					</Text>
					<Text variant="secondary">
						{lastSyncedAt
							? t('sync.lastSync', { time: formatDateTime(lastSyncedAt, clock.now()) })
							: t('sync.neverSynced')}
					</Text>
				</View>
			</View>
			{summary.failureKind ? (
				<Text className="text-muted-foreground">
					{t(`sync.failures.${summary.failureKind}.message`)}
				</Text>
			) : null}
			<Button label={t('sync.syncNow')} isLoading={isSyncing} onPress={() => syncNow()} />
		</Card>
	);
}
