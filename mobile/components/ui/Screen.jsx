import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

/**
 * The root of a screen: clear of the status bar and notches, at a readable width unless
 * `isFullWidth`.
 */
export function Screen({ isFullWidth = false, children }) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
		>
			<View className={twMerge('w-full flex-1 self-center', !isFullWidth && 'max-w-readable')}>
				{children}
			</View>
		</View>
	);
}
