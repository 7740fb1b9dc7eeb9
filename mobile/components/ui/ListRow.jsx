import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/tones';

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 px-3.5 py-2.5';

/**
 * A row of a GroupedCard. `leading` and `trailing` are elements, `value` is secondary text on the
 * right, and `tone` turns the row into an action ('tint' or 'destructive').
 */
export function ListRow({
	title,
	subtitle,
	value,
	icon,
	leading,
	trailing,
	tone,
	onPress,
	hasChevron = Boolean(onPress) && !tone,
	...props
}) {
	const content = (
		<>
			{icon ? <Icon name={icon} size={22} color={tone ?? 'tint'} /> : leading}
			<View className="flex-1">
				<Text className={twMerge('text-lg', subtitle && 'font-semibold', tone && TONES[tone].text)}>
					{title}
				</Text>
				{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
			</View>
			{value ? <Text className="max-w-[55%] text-right text-muted-foreground">{value}</Text> : null}
			{trailing}
			{hasChevron ? <Icon name="chevron-forward" size={16} color={tone} /> : null}
		</>
	);

	if (!onPress)
		return (
			<View className={ROW_CLASSES} {...props}>
				{content}
			</View>
		);
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={twMerge(ROW_CLASSES, 'active:bg-border')}
			{...props}
		>
			{content}
		</Pressable>
	);
}
