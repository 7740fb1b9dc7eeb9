import { groupSectionsByLevel } from '@curvalis/domain/permissions/groupSectionsByLevel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const LEVEL_ICONS = {
	edit: { name: 'create-outline', color: 'success' },
	view: { name: 'eye-outline', color: 'tint' },
	none: { name: 'eye-off-outline', color: 'muted-foreground' },
};

/** Lists the sections that `membership` edits, views and does not see. */
export function AccessOverview({ membership }) {
	const { t } = useTranslation();
	return (
		<View className="gap-3">
			{groupSectionsByLevel(membership).map(({ level, sections }) => (
				<View key={level} accessible className="flex-row gap-3">
					<Icon size={22} {...LEVEL_ICONS[level]} />
					<View className="flex-1">
						<Text className="font-semibold">{t(`sharing.grants.${level}`)}</Text>
						<Text variant="secondary">
							{sections.map((section) => t(`sharing.sections.${section}`)).join(', ')}
						</Text>
					</View>
				</View>
			))}
		</View>
	);
}
