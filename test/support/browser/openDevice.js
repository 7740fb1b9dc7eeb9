import { KEY_PREFIX } from '../../../dev/fakes/keyStore.js';
import { TEST_LOGINS } from '../../../dev/seed/testLogins.mjs';
import { signInUser } from '../apiUsers.js';
import { createTestDevice } from '../testDevice.js';

export const SCREEN_SIZES = {
	small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
	phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
	tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
	'tablet-portrait': { viewport: { width: 768, height: 1024 }, insets: { top: 24, bottom: 20 } },
};
const ACTION_TIMEOUT_MS = 20_000;
// Metro builds the bundle during the first navigation.
const NAVIGATION_TIMEOUT_MS = 180_000;

/** Signs `login` in on Node, and returns that device's storage as localStorage entries. */
async function createSignedInStorage(server, login) {
	const user =
		typeof login === 'string'
			? await signInUser(server, { ...TEST_LOGINS[login], deviceName: 'Web browser' })
			: login;
	const { keyStore, keyValueStore } = (await createTestDevice({ server, user })).services;
	const keyEntries = [...keyStore.entries].map(([name, value]) => [KEY_PREFIX + name, value]);
	return [...keyEntries, ...keyValueStore.entries];
}

/** Runs in the page. Playwright's `storageState` writes from another page, which races the app. */
function fillStorageOnce({ origin, entries }) {
	if (globalThis.origin !== origin || globalThis.sessionStorage.getItem('isFilled')) return;
	globalThis.sessionStorage.setItem('isFilled', 'true');
	for (const [name, value] of entries) globalThis.localStorage.setItem(name, value);
}

/**
 * Opens the app at `location` in a browser context with its own storage, and returns the
 * Playwright page. `login` is a key of TEST_LOGINS or an API user; without it, nobody is signed in.
 * `onError` receives the text of each uncaught exception and console error.
 */
export async function openDevice({
	browser,
	server,
	previewUrl,
	login,
	location = '/',
	size = 'phone',
	colorScheme = 'light',
	fontScale = 1,
	onError = console.error,
}) {
	if (!SCREEN_SIZES[size]) {
		throw new Error(`size ${size} is not one of ${Object.keys(SCREEN_SIZES).join(', ')}`);
	}
	const { viewport, insets } = SCREEN_SIZES[size];
	const entries = login ? await createSignedInStorage(server, login) : [];
	const context = await browser.newContext({
		baseURL: previewUrl,
		viewport,
		deviceScaleFactor: 2,
		colorScheme,
	});
	context.setDefaultTimeout(ACTION_TIMEOUT_MS);
	context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
	await context.addInitScript(fillStorageOnce, { origin: previewUrl, entries });
	await context.addInitScript(
		({ apiUrl, printerUrl, storeUrl }) => {
			globalThis.previewApiUrl = apiUrl;
			globalThis.previewPrinterUrl = printerUrl;
			globalThis.previewStoreUrl = storeUrl;
			globalThis.previewBiometrics = { hasPasscode: true, isRecognised: true };
		},
		{ apiUrl: server.url, printerUrl: server.printerUrl, storeUrl: server.store.url },
	);
	await context.addInitScript((scale) => {
		globalThis.previewFontScale = scale;
	}, fontScale);
	// Without Metro's sockets, saving a source file does not reload the page.
	await context.routeWebSocket(/\/(hot|message)\b/, () => {});

	const page = await context.newPage();
	page.on('pageerror', (error) => onError(error.stack));
	page.on('console', (message) => {
		// Chromium logs each failed request, including those that the app handles.
		const isFailedRequest = message.text().startsWith('Failed to load resource');
		if (message.type() === 'error' && !isFailedRequest) onError(message.text());
	});
	const devToolsSession = await context.newCDPSession(page);
	await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
	await page.goto(location);
	return page;
}
