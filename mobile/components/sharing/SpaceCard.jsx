import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { GroupedCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatMemberName } from '@/lib/spaces/formatMember';

/** The space's name and owner, above the rows in `children`. */
export function SpaceCard({ space, children }) {
	const { t } = useTranslation();
	const owner = space.members.find(({ role }) => role === 'owner');
	const details = [
		t('spaces.memberCount', { count: space.memberCount }),
		space.role === 'owner'
			? t('sharing.settings.ownedByYou')
			: t('sharing.settings.ownedBy', { name: formatMemberName(owner) }),
	];
	return (
		<GroupedCard>
			<View className="flex-row items-center gap-3 p-3.5">
				<Avatar icon="people" size="large" />
				<View className="flex-1">
					<Text variant="heading">{space.name}</Text>
					<Text variant="secondary">{details.join(' · ')}</Text>
				</View>
			</View>
			{children}
		</GroupedCard>
	);
}
