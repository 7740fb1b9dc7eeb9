import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A list row: `leadingTitle` and `leadingSubtitle` say when, and the card beside them says what. */
export function AppointmentCard({
	leadingTitle,
	leadingSubtitle,
	title,
	details,
	onPress,
	children,
}) {
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="flex-row items-center gap-2 px-4 py-[5px] active:opacity-70"
		>
			<View className="min-w-[52px]">
				<Text className="font-semibold">{leadingTitle}</Text>
				<Text variant="secondary">{leadingSubtitle}</Text>
			</View>
			<View className="min-h-[58px] flex-1 flex-row items-center gap-2 rounded-xl bg-card px-3.5 py-2">
				<View className="flex-1">
					<Text variant="rowTitle">{title}</Text>
					{details.map((detail, index) => (
						<Text key={index} variant="secondary" numberOfLines={1}>
							{detail}
						</Text>
					))}
				</View>
				{children}
			</View>
		</Pressable>
	);
}
