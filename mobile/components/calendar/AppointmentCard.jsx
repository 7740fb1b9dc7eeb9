import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

/**
 * A list row: `leadingTitle` and `leadingSubtitle` say when, and the card beside them says what.
 */
export function AppointmentCard({
	leadingTitle,
	leadingSubtitle,
	title,
	details,
	onPress,
	children,
}) {
	const { isTextLarge } = useWindowLayout();
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={twMerge(
				'gap-2 px-4 py-[5px] active:opacity-70',
				!isTextLarge && 'flex-row items-center',
			)}
		>
			<View className={isTextLarge ? 'flex-row items-baseline gap-3' : 'min-w-[52px]'}>
				<Text className="font-semibold">{leadingTitle}</Text>
				<Text variant="secondary">{leadingSubtitle}</Text>
			</View>
			<WrappingRow
				trailing={children}
				className={twMerge(
					'min-h-[58px] gap-x-2 rounded-xl bg-card px-3.5 py-2',
					!isTextLarge && 'flex-1',
				)}
			>
				<Text variant="rowTitle">{title}</Text>
				{details.map((detail, index) => (
					<Text key={index} variant="secondary" numberOfLines={isTextLarge ? undefined : 1}>
						{detail}
					</Text>
				))}
			</WrappingRow>
		</Pressable>
	);
}
