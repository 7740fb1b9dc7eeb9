import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A group of cards under a small heading, with an optional `footnote` below. */
export function Section({ title, footnote, children }) {
	return (
		<View className="mt-1.5 gap-2">
			{title ? (
				<Text variant="label" role="heading" className="px-0.5">
					{title}
				</Text>
			) : null}
			{children}
			{footnote ? (
				<Text variant="secondary" className="px-0.5">
					{footnote}
				</Text>
			) : null}
		</View>
	);
}
