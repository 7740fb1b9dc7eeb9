import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

const MIN_BOTTOM_PADDING = 12;

/** A row fixed below a screen's content, clear of the home indicator. */
export function BottomBar({ className, children }) {
	const insets = useSafeAreaInsets();
	return (
		<View
			className={twMerge(
				'flex-row items-center gap-2.5 border-t border-border bg-background px-4 pt-3',
				className,
			)}
			style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
		>
			{children}
		</View>
	);
}
