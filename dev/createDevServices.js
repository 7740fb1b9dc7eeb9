import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import { biometrics } from './fakes/biometrics';
import { getUptimeMs } from './fakes/getUptimeMs';
import { haptics } from './fakes/haptics';
import { keyStore } from './fakes/keyStore';
import { network } from './fakes/network';
import { passkeys } from './fakes/passkeys';

/** The API runs on the computer that serves the bundle, so it shares that `hostname`. */
function getApiUrl(hostname) {
	return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

function getNativeBuildServices() {
	if (isRunningInExpoGo()) return { getUptimeMs, passkeys: { isSupported: () => false } };
	// Loading this module throws wherever its native modules are missing, so it cannot be imported.
	return require('@/services/nativeBuildServices').nativeBuildServices;
}

function createPhoneServices() {
	const [hostname] = Constants.expoConfig.hostUri.split(':');
	return { ...createDeviceServices({ apiUrl: getApiUrl(hostname) }), ...getNativeBuildServices() };
}

function createBrowserServices() {
	// Browser tests set previewApiUrl, because each one starts its own backend.
	const apiUrl = window.previewApiUrl ?? getApiUrl(window.location.hostname);
	return {
		...createDeviceServices({ apiUrl }),
		biometrics,
		deviceName: 'Web browser',
		getUptimeMs,
		haptics,
		keyStore,
		network,
		passkeys,
		protectAppSwitcher: async () => {},
	};
}

/** Returns the real device services on a phone, and stand-ins for those that a browser lacks. */
export function createDevServices() {
	return Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
}
