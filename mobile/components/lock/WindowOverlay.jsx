import { vars } from 'nativewind';
import { useTranslation } from 'react-i18next';
// eslint-disable-next-line no-restricted-imports -- The lock screen is the only native dialog.
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '@/hooks/ui/useTheme';

/** Covers the window with `children`, above open sheets, and confines screen readers to them. */
export function WindowOverlay({ children }) {
	const { t } = useTranslation();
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
			aria-label={t('common.appName')}
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={() => BackHandler.exitApp()}
		>
			{content}
		</Modal>
	);
}
