import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import { readCredentials } from '@/storage/credentials';
import { biometrics } from './fakes/biometrics';
import { createAppStore } from './fakes/createAppStore';
import { createPrinter } from './fakes/createPrinter';
import { downloader } from './fakes/downloader';
import { fileStore } from './fakes/fileStore';
import { getUptimeMs } from './fakes/getUptimeMs';
import { haptics } from './fakes/haptics';
import { keyStore } from './fakes/keyStore';
import { network } from './fakes/network';
import { passkeys } from './fakes/passkeys';
import { sharing } from './fakes/sharing';
import { temporaryFiles } from './fakes/temporaryFiles';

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
	// Browser tests set these URLs, because each one starts its own backend.
	const apiUrl = window.previewApiUrl ?? getApiUrl(window.location.hostname);
	const printerUrl = window.previewPrinterUrl ?? process.env.EXPO_PUBLIC_PRINTER_URL;
	return {
		...createDeviceServices({ apiUrl }),
		biometrics,
		deviceName: 'Web browser',
		downloader,
		fileStore,
		getUptimeMs,
		haptics,
		keyStore,
		network,
		passkeys,
		printer: createPrinter(printerUrl),
		protectAppSwitcher: async () => {},
		sharing,
		temporaryFiles,
		transferAdapter: 'xhr',
	};
}

/** Each user has a store account of their own, so that any test login can subscribe. */
function createDevAppStore(services) {
	const { hostname } = new URL(services.apiUrl);
	return createAppStore({
		name: Platform.OS === 'android' ? 'google' : 'apple',
		storeUrl: window.previewStoreUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_STORE_PORT}`,
		getBuyerId: async () => (await readCredentials(services.keyStore))?.userId,
	});
}

/** Returns the real device services, with stand-ins for the store and for what a browser lacks. */
export function createDevServices() {
	const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
	return { ...services, appStore: createDevAppStore(services) };
}
