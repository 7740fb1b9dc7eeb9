import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import { haptics } from './fakes/haptics';
import { keyStore } from './fakes/keyStore';
import { network } from './fakes/network';

/** The API runs on the computer that serves the bundle, so it shares that `hostname`. */
function getApiUrl(hostname) {
	return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

function createPhoneServices() {
	const [hostname] = Constants.expoConfig.hostUri.split(':');
	return createDeviceServices({ apiUrl: getApiUrl(hostname) });
}

function createBrowserServices() {
	// Browser tests set previewApiUrl, because each one starts its own backend.
	const apiUrl = window.previewApiUrl ?? getApiUrl(window.location.hostname);
	return { ...createDeviceServices({ apiUrl }), haptics, keyStore, network };
}

/** Returns the real device services on a phone, and stand-ins for those that a browser lacks. */
export function createDevServices() {
	return Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
}
