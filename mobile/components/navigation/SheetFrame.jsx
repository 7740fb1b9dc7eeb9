import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

const MARGIN = 24;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * With `isCentred`, draws a sheet as a card above a scrim. Otherwise the sheet fills its screen.
 */
export function SheetFrame({ isCentred, children }) {
	const insets = useSafeAreaInsets();
	const padding = {
		paddingTop: insets.top + MARGIN,
		paddingBottom: insets.bottom + MARGIN,
		paddingHorizontal: MARGIN,
	};
	return (
		<View className={twMerge('flex-1', isCentred && 'bg-scrim')} style={isCentred ? padding : null}>
			<View
				className={twMerge(
					'w-full flex-1 self-center',
					isCentred && 'max-w-readable overflow-hidden rounded-2xl border border-border',
				)}
			>
				<SafeAreaInsetsContext value={isCentred ? NO_INSETS : insets}>
					{children}
				</SafeAreaInsetsContext>
			</View>
		</View>
	);
}
