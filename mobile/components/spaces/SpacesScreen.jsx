import { MAX_FREE_OWNED_SPACES } from '@curvalis/domain/subscriptions/freeLimits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { InvitationsNotice } from '@/components/invitations/InvitationsNotice';
import { SpaceList } from '@/components/spaces/SpaceList';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { usePaywall } from '@/hooks/subscriptions/usePaywall';
import { useRefresh } from '@/hooks/records/useRefresh';
import { useSpaces } from '@/hooks/spaces/useSpaces';

function openSpaceForm() {
	router.push('/space-form');
}

export function SpacesScreen() {
	const { t } = useTranslation();
	const { spaces } = useSpaces();
	const refreshProps = useRefresh();
	const { requirePremium } = usePaywall('spaces');

	function startNewSpace() {
		const ownedSpaceCount = spaces.filter(({ role }) => role === 'owner').length;
		if (ownedSpaceCount < MAX_FREE_OWNED_SPACES) openSpaceForm();
		else requirePremium(openSpaceForm);
	}

	return (
		<Screen>
			<View className="px-4 pt-2">
				<View className="flex-row items-center gap-2">
					<Logo size={24} />
					<Text variant="rowTitle" className="flex-1">
						{t('common.appName')}
					</Text>
					<Pressable
						role="button"
						aria-label={t('accounts.title')}
						onPress={() => router.push('/account')}
						className="h-11 w-11 items-end justify-center active:opacity-60"
					>
						<Avatar icon="person" />
					</Pressable>
				</View>
				<Text variant="title" role="heading">
					{t('spaces.title')}
				</Text>
			</View>
			<ScrollBody {...refreshProps}>
				<SyncBanner />
				<InvitationsNotice />
				<SpaceList onCreate={startNewSpace} />
				{spaces.length > 0 ? (
					<Button
						variant="tinted"
						icon="add"
						label={t('spaces.newSpace')}
						onPress={startNewSpace}
						className="mt-2"
					/>
				) : null}
			</ScrollBody>
		</Screen>
	);
}
