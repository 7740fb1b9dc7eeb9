import { vars } from 'nativewind';
// eslint-disable-next-line no-restricted-imports -- The lock screen is the only native dialog.
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '@/hooks/useTheme';

/** Covers the window with `children`, above open sheets, and confines screen readers to them. */
export function WindowOverlay({ children }) {
	const { colors } = useTheme();
	const content = (
		<View className="flex-1 bg-background" style={vars(colors)}>
			{children}
		</View>
	);

	// iOS cannot present a Modal while a sheet is open.
	if (Platform.OS === 'ios') {
		return (
			<FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
		);
	}
	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={() => BackHandler.exitApp()}
		>
			{content}
		</Modal>
	);
}
