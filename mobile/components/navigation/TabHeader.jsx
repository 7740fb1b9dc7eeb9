import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentSpace } from '@/hooks/spaces/useCurrentSpace';

/**
 * The header of a tab: the space's name, which returns to Spaces, above a large `title`. With
 * `onTitlePress` the title is a button, and `titleActionLabel` tells a screen reader what it does.
 */
export function TabHeader({ title, titleActionLabel, onTitlePress, action }) {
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
				{onTitlePress ? (
					<Pressable
						role="button"
						aria-label={`${title}, ${titleActionLabel}`}
						onPress={onTitlePress}
						className="min-h-11 flex-row items-center gap-1 active:opacity-60"
					>
						<Text variant="title">{title}</Text>
						<Icon name="caret-down" size={16} color="tint" />
					</Pressable>
				) : (
					<Text variant="title" role="heading">
						{title}
					</Text>
				)}
				{action}
			</View>
		</View>
	);
}
