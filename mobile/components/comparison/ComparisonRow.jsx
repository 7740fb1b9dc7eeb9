import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/**
 * A title and an optional `badge` above the `before` and `after` elements. Without `before`,
 * `after` spans the row.
 */
export function ComparisonRow({ title, badge, before, after }) {
	return (
		<View accessible className="gap-1.5 px-3.5 py-3">
			<View className="flex-row items-start gap-3">
				<Text className="flex-1 font-semibold">{title}</Text>
				{badge}
			</View>
			<View className="flex-row items-center gap-2">
				{before ? (
					<>
						<View className="flex-1 self-start">{before}</View>
						<Icon name="arrow-forward" size={16} />
					</>
				) : null}
				<View className="flex-1 self-start">{after}</View>
			</View>
		</View>
	);
}
