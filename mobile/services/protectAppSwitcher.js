import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createId } from '@/services/createId';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export function protectAppSwitcher() {
	if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
	// A recreated activity needs the protection again, and a call with a known key does nothing.
	return preventScreenCaptureAsync(createId());
}
