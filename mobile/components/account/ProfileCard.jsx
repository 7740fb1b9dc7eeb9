import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/account/useSession';
import { formatProfession } from '@/lib/spaces/formatMember';

export function ProfileCard() {
	const { t } = useTranslation();
	const { user } = useSession();
	return (
		<GroupedCard>
			<View className="flex-row items-center gap-4 p-3.5">
				<Avatar name={user.displayName} size="huge" />
				<View className="flex-1 gap-0.5">
					<Text variant="heading">{user.displayName}</Text>
					{user.profession ? <Text>{formatProfession(user)}</Text> : null}
					<Text variant="secondary">{user.email}</Text>
				</View>
			</View>
			<ListRow
				tone="tint"
				hasChevron
				title={t('accounts.profile.edit')}
				onPress={() => router.push('/profile-form')}
			/>
		</GroupedCard>
	);
}
