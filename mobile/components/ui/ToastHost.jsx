import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCheckIn } from '@/hooks/useCheckIn';

// Clears a tab bar or a BottomBar.
const BOTTOM_OFFSET = 88;

function ToastContent({ icon, message }) {
	return (
		<View
			role="alert"
			aria-live="polite"
			className="mx-6 max-w-sm flex-row items-center gap-2 rounded-3xl bg-foreground px-4 py-3"
		>
			<Icon name={icon} color="background" />
			<Text className="shrink font-medium text-background">{message}</Text>
		</View>
	);
}

const TOAST_RENDERERS = {
	success: ({ text1 }) => (text1 ? <ToastContent icon="checkmark-circle" message={text1} /> : null),
	error: ({ text1 }) => <ToastContent icon="alert-circle" message={text1} />,
};

export function ToastHost() {
	const insets = useSafeAreaInsets();
	const checkIn = useCheckIn();
	// A toast may name another patient.
	if (checkIn) return null;
	return (
		<Toast
			config={TOAST_RENDERERS}
			position="bottom"
			bottomOffset={insets.bottom + BOTTOM_OFFSET}
		/>
	);
}
