import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/navigation/TabHeader';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSession } from '@/hooks/useSession';

export function MoreMenu() {
	const { t } = useTranslation();
	const { user } = useSession();
	return (
		<Screen>
			<TabHeader title={t('navigation.tabs.more')} />
			<ScrollBody>
				<SyncBanner />
				<GroupedCard>
					<ListRow
						aria-label={t('navigation.more.account')}
						leading={<Avatar name={user.displayName} size="large" />}
						title={user.displayName}
						subtitle={user.email}
						onPress={() => router.push('/account')}
					/>
				</GroupedCard>
				<GroupedCard>
					<ListRow
						icon="albums-outline"
						title={t('navigation.more.spaces')}
						onPress={() => router.dismissTo('/spaces')}
					/>
				</GroupedCard>
			</ScrollBody>
		</Screen>
	);
}
