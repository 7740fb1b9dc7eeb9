import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useCheckIn } from '@/hooks/checkIn/useCheckIn';
import { useLockState } from '@/hooks/account/useLockState';

function ToastContent({ icon, message, isVisible }) {
	useAnnouncement(isVisible && message);
	return (
		<View
			role="alert"
			aria-live="polite"
			aria-hidden={!isVisible}
			style={{ pointerEvents: 'none' }}
			className="mx-6 max-w-sm flex-row items-center gap-2 rounded-3xl bg-foreground px-4 py-3"
		>
			<Icon name={icon} color="background" />
			<Text className="shrink font-medium text-background">{message}</Text>
		</View>
	);
}

const TOAST_RENDERERS = {
	success: ({ text1, isVisible }) =>
		text1 ? <ToastContent icon="checkmark-circle" message={text1} isVisible={isVisible} /> : null,
	error: ({ text1, isVisible }) => (
		<ToastContent icon="alert-circle" message={text1} isVisible={isVisible} />
	),
};

export function ToastHost() {
	const insets = useSafeAreaInsets();
	const checkIn = useCheckIn();
	const { isLocked } = useLockState();
	// A toast may name a patient.
	if (checkIn || isLocked) return null;

	// Over the header, whose controls stay usable because the toast takes no touches.
	const toast = <Toast config={TOAST_RENDERERS} topOffset={insets.top} />;
	if (Platform.OS !== 'ios') return toast;
	// A page sheet covers the root view.
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
			{toast}
		</FullWindowOverlay>
	);
}
