import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The title of a SplitView's content, level with the title of the TabHeader in its sidebar. */
export function PaneHeader({ title, action }) {
	return (
		<View className="mt-11 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-4">
			<Text variant="heading" role="heading">
				{title}
			</Text>
			{action}
		</View>
	);
}
