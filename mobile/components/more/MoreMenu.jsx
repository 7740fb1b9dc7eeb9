import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InvitationsRow } from '@/components/invitations/InvitationsRow';
import { TabHeader } from '@/components/navigation/TabHeader';
import { ReadOnlySpaceNotice } from '@/components/subscriptions/ReadOnlySpaceNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useSession } from '@/hooks/account/useSession';

export function MoreMenu() {
	const { t } = useTranslation();
	const { user } = useSession();
	const { canEdit, isOwner, canView } = usePermissions();
	return (
		<Screen>
			<TabHeader title={t('navigation.tabs.more')} />
			<ScrollBody>
				<SyncBanner />
				<ReadOnlySpaceNotice />
				<GroupedCard>
					<ListRow
						accessibilityHint={t('accounts.title')}
						leading={<Avatar name={user.displayName} size="large" />}
						title={user.displayName}
						subtitle={user.email}
						onPress={() => router.push('/account')}
					/>
				</GroupedCard>
				<GroupedCard>
					<ListRow
						icon="people-outline"
						title={t('sharing.settings.title')}
						onPress={() => router.navigate('/space-settings')}
					/>
					{canView('evaluations') ? (
						<ListRow
							icon="construct-outline"
							title={t('templates.title')}
							onPress={() => router.navigate('/templates')}
						/>
					) : null}
					{canEdit('identity') ? (
						<ListRow
							icon="download-outline"
							title={t('patientImport.title')}
							onPress={() => router.navigate('/import-patients')}
						/>
					) : null}
					{isOwner ? (
						<ListRow
							icon="shield-checkmark-outline"
							title={t('audit.title')}
							onPress={() => router.navigate('/audit-log')}
						/>
					) : null}
					{isOwner ? (
						<ListRow
							icon="trash-outline"
							title={t('deletion.title')}
							onPress={() => router.navigate('/recently-deleted')}
						/>
					) : null}
				</GroupedCard>
				<GroupedCard>
					<ListRow
						icon="albums-outline"
						title={t('spaces.title')}
						onPress={() => router.dismissTo('/spaces')}
					/>
					<InvitationsRow />
					<ListRow
						icon="sync-outline"
						title={t('sync.title')}
						onPress={() => router.navigate('/sync')}
					/>
				</GroupedCard>
			</ScrollBody>
		</Screen>
	);
}
