import { Platform } from 'react-native';

// The numeric keypads of iOS have no minus sign.
export const SIGNED_KEYBOARD_TYPE = Platform.select({
	ios: 'numbers-and-punctuation',
	default: 'numeric',
});
