import { randomUUID } from 'node:crypto';

import { loadCatalogue } from '@curvalis/server/catalogue/loadCatalogue';
import axios from 'axios';

import { haptics } from '../../dev/fakes/haptics.js';
import { unavailableAppStore } from '../../mobile/services/appStore/unavailableAppStore.js';
import { createMemoryKeyStore, createMemoryKeyValueStore } from './memoryStores.js';
import { nodeCipher } from './nodeCipher.js';
import { createTestBiometrics } from './testBiometrics.js';
import { createTestFileServices } from './testFileServices.js';

/** Returns a boolean, initially true, that tells each subscriber its value and every change. */
function createObservableFlag() {
	const listeners = new Set();
	let value = true;
	return {
		getValue: () => value,
		setValue(newValue) {
			value = newValue;
			for (const listener of listeners) listener(value);
		},
		subscribe(listener) {
			listeners.add(listener);
			listener(value);
			return () => listeners.delete(listener);
		},
	};
}

/** Returns the `network` service and an axios adapter whose requests fail while it is offline. */
function createSwitchableNetwork() {
	const online = createObservableFlag();
	const sendRequest = axios.getAdapter('http');
	const createNetworkError = (config) =>
		new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
	let shouldDropResponse = false;

	async function httpAdapter(config) {
		if (!online.getValue()) throw createNetworkError(config);
		const isResponseDropped = shouldDropResponse;
		shouldDropResponse = false;
		const response = await sendRequest(config);
		if (isResponseDropped || !online.getValue()) throw createNetworkError(config);
		return response;
	}

	const network = {
		subscribe: online.subscribe,
		setOnline: online.setValue,
		/** The next request reaches the server, and then fails. */
		dropNextResponse() {
			shouldDropResponse = true;
		},
	};
	return { network, httpAdapter, transferAdapter: httpAdapter };
}

function createMemoryClipboard() {
	let content = null;
	return {
		getText: () => content,
		async copyText(text) {
			content = text;
		},
	};
}

/** Returns the services of one device on Node. A new client on the same services is a relaunch. */
export function createTestServices({ apiUrl, catalogue = loadCatalogue(), ...overrides }) {
	const active = createObservableFlag();
	const networkServices = createSwitchableNetwork();
	return {
		apiUrl,
		catalogue,
		...networkServices,
		...createTestFileServices(networkServices.httpAdapter),
		appFocus: { subscribe: active.subscribe, isFocused: active.getValue },
		appState: { subscribe: active.subscribe, setActive: active.setValue },
		appStore: unavailableAppStore,
		biometrics: createTestBiometrics(),
		cipher: nodeCipher,
		clipboard: createMemoryClipboard(),
		clock: { now: () => new Date() },
		createId: () => randomUUID(),
		getUptimeMs: () => Date.now(),
		haptics,
		keyStore: createMemoryKeyStore(),
		keyValueStore: createMemoryKeyValueStore(),
		openAppSettings: async () => {},
		passkeys: { isSupported: () => false },
		protectAppSwitcher: async () => {},
		...overrides,
	};
}
