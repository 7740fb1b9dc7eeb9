import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentSpace } from '@/hooks/useCurrentSpace';

/** The header of a tab: the space's name, which returns to Spaces, above a large `title`. */
export function TabHeader({ title, action }) {
	const { t } = useTranslation();
	const space = useCurrentSpace();
	return (
		<View className="px-4">
			<Pressable
				role="button"
				aria-label={t('navigation.switchSpace', { name: space.name })}
				onPress={() => router.dismissTo('/spaces')}
				className="min-h-11 max-w-full flex-row items-center gap-1 self-start pt-4 active:opacity-60"
			>
				<Text variant="link" numberOfLines={1} className="shrink">
					{space.name}
				</Text>
				<Icon name="chevron-down" size={14} color="tint" />
			</Pressable>
			<View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="title" role="heading">
					{title}
				</Text>
				{action}
			</View>
		</View>
	);
}
