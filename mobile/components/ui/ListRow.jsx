import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { TONES } from '@/constants/tones';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 px-3.5 py-2.5';

/**
 * A row of a GroupedCard. `leading` and `trailing` are elements, `value` is secondary text on the
 * right, and `tone` turns the row into an action ('tint' or 'destructive').
 */
export function ListRow({
	title,
	maxTitleLineCount,
	subtitle,
	value,
	icon,
	leading,
	trailing,
	tone,
	isSelected,
	onPress,
	hasChevron = Boolean(onPress) && !tone,
	...props
}) {
	const { isTextLarge } = useWindowLayout();
	const valueClasses = twMerge(
		'text-muted-foreground',
		isTextLarge ? 'shrink' : 'max-w-[55%] text-right',
	);
	const content = (
		<>
			{icon ? <Icon name={icon} size={22} color={tone ?? 'tint'} /> : leading}
			<WrappingRow
				className="flex-1"
				trailing={
					<>
						{value ? <Text className={valueClasses}>{value}</Text> : null}
						{trailing}
					</>
				}
			>
				<Text
					numberOfLines={maxTitleLineCount}
					className={twMerge('text-lg', subtitle && 'font-semibold', tone && TONES[tone].text)}
				>
					{title}
				</Text>
				{subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
			</WrappingRow>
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
			accessibilityState={{ selected: isSelected }}
			onPress={onPress}
			className={twMerge(ROW_CLASSES, 'active:bg-border', isSelected && 'bg-tint-surface')}
			{...props}
		>
			{content}
		</Pressable>
	);
}
