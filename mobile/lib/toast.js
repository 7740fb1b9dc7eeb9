import Toast from 'react-native-toast-message';
import { getErrorMessage } from '@/lib/errorMessages';

export function showSuccessToast(message) {
	Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showErrorToast(error) {
	Toast.show({ type: 'error', text1: getErrorMessage(error), visibilityTime: 6000 });
}
