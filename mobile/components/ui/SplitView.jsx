import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/hooks/ui/useWindowLayout';

// The minimum fits the seven 44 pt columns of a month.
const SIDEBAR_STYLE = { width: '33%', minWidth: 340, borderRightWidth: 1 };
const LARGE_TEXT_SIDEBAR_STYLE = { ...SIDEBAR_STYLE, width: '45%' };
const FULL_WIDTH_STYLE = { width: '100%' };

/**
 * `sidebar` and `children` side by side above the tab bar. A narrow window shows only `mainPane`
 * ('sidebar' or 'content'), which stays mounted when the width changes.
 */
export function SplitView({ sidebar, mainPane = 'content', children }) {
	const { isWide, isTextLarge } = useWindowLayout();
	const insets = useSafeAreaInsets();
	const sidebarInsets = useMemo(() => ({ ...insets, right: 0, bottom: 0 }), [insets]);
	const contentInsets = useMemo(() => ({ ...insets, left: 0, bottom: 0 }), [insets]);
	const sidebarStyle = isTextLarge ? LARGE_TEXT_SIDEBAR_STYLE : SIDEBAR_STYLE;

	return (
		<View className="flex-1 flex-row">
			{isWide || mainPane === 'sidebar' ? (
				<View className="border-border" style={isWide ? sidebarStyle : FULL_WIDTH_STYLE}>
					<SafeAreaInsetsContext value={isWide ? sidebarInsets : insets}>
						{sidebar}
					</SafeAreaInsetsContext>
				</View>
			) : null}
			{isWide || mainPane === 'content' ? (
				<View className="flex-1">
					<SafeAreaInsetsContext value={isWide ? contentInsets : insets}>
						{children}
					</SafeAreaInsetsContext>
				</View>
			) : null}
		</View>
	);
}
