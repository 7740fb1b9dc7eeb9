import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/lib/navigateBack';

/** The header of a pushed screen: a back link, an optional `action` element and a large `title`. */
export function ScreenHeader({ title, subtitle, backLabel, onBack = navigateBack, action }) {
	const { t } = useTranslation();
	return (
		<View className="px-4 pt-1">
			<View className="-mx-2 flex-row items-center justify-between">
				<Pressable
					role="button"
					aria-label={backLabel ? t('common.backTo', { name: backLabel }) : t('common.back')}
					onPress={() => onBack()}
					className="min-h-11 shrink flex-row items-center pr-3 active:opacity-60"
				>
					<Icon name="chevron-back" size={26} color="tint" />
					<Text numberOfLines={1} className="shrink text-lg font-medium text-tint">
						{backLabel ?? t('common.back')}
					</Text>
				</Pressable>
				{action}
			</View>
			{title ? (
				<Text variant="title" role="heading">
					{title}
				</Text>
			) : null}
			{subtitle ? (
				<Text className="pb-1.5 font-medium text-muted-foreground">{subtitle}</Text>
			) : null}
		</View>
	);
}
