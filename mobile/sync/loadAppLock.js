import { isLockRequired } from '@curvalis/domain/security/isLockRequired';

const ENTRY_NAME = 'lock';
const UNKNOWN_ENTRY = { lastUse: null, hasPasscode: true };
// An app that is killed in the foreground gets no event, so its use is recorded periodically.
const UPDATE_INTERVAL_MS = 60_000;

function readClocks({ clock, getUptimeMs }) {
	return { wallClockMs: clock.now().getTime(), uptimeMs: getUptimeMs() };
}

/** Starts a new timeout, for a user who has just signed in. */
export async function resetAppLock({ services, storage }) {
	const hasPasscode = await services.biometrics.hasPasscode();
	await storage.writeValue(ENTRY_NAME, { lastUse: readClocks(services), hasPasscode });
}

/** Once started, keeps `{ isLocked, isInBackground, hasPasscode }` current in the zustand `store`. */
export async function loadAppLock({ services, storage, store }) {
	const { appState, biometrics } = services;
	const entry = (await storage.readValue(ENTRY_NAME)) ?? UNKNOWN_ENTRY;
	let { lastUse } = entry;
	let intervalId;
	let unsubscribe;
	store.setState({ hasPasscode: entry.hasPasscode });

	async function checkPasscode() {
		const hasPasscode = await biometrics.hasPasscode();
		// A passcode that appears while the app is locked may have been set by someone else.
		if (!hasPasscode || !store.getState().isLocked) store.setState({ hasPasscode });
	}

	async function saveEntry() {
		if (!store.getState().isInBackground) await checkPasscode();
		await storage.writeValue(ENTRY_NAME, { lastUse, hasPasscode: store.getState().hasPasscode });
	}

	/** Locks if the timeout has passed, and otherwise restarts it. */
	async function updateLock({ isInBackground }) {
		const now = readClocks(services);
		const isLocked = isLockRequired(lastUse, now);
		lastUse = isLocked ? null : now;
		store.setState({ isLocked, isInBackground });
		// A failed write leaves an older entry, with which the next launch only locks sooner.
		await Promise.allSettled([saveEntry()]);
	}

	function updateInForeground() {
		if (!store.getState().isInBackground) updateLock({ isInBackground: false });
	}

	return {
		start() {
			updateInForeground();
			intervalId = setInterval(updateInForeground, UPDATE_INTERVAL_MS);
			unsubscribe = appState.subscribe((isActive) => updateLock({ isInBackground: !isActive }));
		},

		stop() {
			clearInterval(intervalId);
			unsubscribe?.();
		},

		/** Shows the device's prompt with `promptMessage`, and unlocks if it recognises the owner. */
		async unlock(promptMessage) {
			await checkPasscode();
			if (!store.getState().hasPasscode) return;
			if (!(await biometrics.authenticate(promptMessage))) return;
			lastUse = readClocks(services);
			await updateLock(store.getState());
		},
	};
}
