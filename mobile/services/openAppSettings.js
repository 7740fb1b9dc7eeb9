import { Linking } from 'react-native';

/** Opens this app's page in the device's Settings. */
export function openAppSettings() {
	return Linking.openSettings();
}
