import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export function protectAppSwitcher() {
	return Platform.OS === 'ios'
		? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
		: preventScreenCaptureAsync();
}
