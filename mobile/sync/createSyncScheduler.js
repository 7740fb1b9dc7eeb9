const LONG_POLL_SECONDS = 25;
/** Bounds the request rate if the server or a proxy ends long polls at once. */
const EMPTY_POLL_DELAY_MS = 500;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff, with jitter so that devices do not all return together after an outage. */
function getRetryDelayMs(failureCount) {
	const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
	return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Once started, syncs after each save, on reconnect and on foreground, retries with backoff, and
 * otherwise keeps a long poll open. The engine publishes the errors in `stores.sync`.
 */
export function createSyncScheduler({ services, engine, stores }) {
	let unsubscribers = [];
	let isStarted = false;
	let isActive = true;
	let failureCount = 0;
	let timerId;
	let controller = new AbortController();

	const isOnline = () => stores.sync.getState().isOnline;

	/** Cancels the timer and the long poll, and with them whatever would have followed. */
	function cancelScheduledWork() {
		clearTimeout(timerId);
		controller.abort();
		controller = new AbortController();
	}

	/** Runs `step`, which resolves the delay before the next long poll. Never rejects. */
	async function runStep(step) {
		const { signal } = controller;
		const schedule = (callback, delayMs) => {
			const canContinue = !signal.aborted && isStarted && isActive && isOnline();
			if (canContinue) timerId = setTimeout(callback, delayMs);
		};
		try {
			const delayMs = await step(signal);
			failureCount = 0;
			schedule(runLongPoll, delayMs);
		} catch {
			if (!signal.aborted) failureCount += 1;
			schedule(syncNow, getRetryDelayMs(failureCount));
		}
	}

	function runLongPoll() {
		return runStep(async (signal) => {
			const page = await engine.pullPage({ timeoutSeconds: LONG_POLL_SECONDS, signal });
			if (page.hasMore) await engine.sync();
			return page.recordCount > 0 ? 0 : EMPTY_POLL_DELAY_MS;
		});
	}

	/** Ends the long poll first, so that it never delays a push. */
	function runNow(task) {
		cancelScheduledWork();
		return runStep(async () => {
			await task();
			return 0;
		});
	}

	/** Runs even when the device reports no network, because that report can be wrong. */
	function syncNow() {
		return runNow(engine.sync);
	}

	function requestSync() {
		if (isStarted && isOnline()) syncNow();
	}

	function restartSchedule() {
		failureCount = 0;
		cancelScheduledWork();
		if (isActive) requestSync();
	}

	function handleNetworkChange(isNowOnline) {
		if (isNowOnline === isOnline()) return;
		stores.sync.setState({ isOnline: isNowOnline });
		restartSchedule();
	}

	function handleAppStateChange(isNowActive) {
		if (isNowActive === isActive) return;
		isActive = isNowActive;
		restartSchedule();
	}

	function handleQueueChange({ items }, previous) {
		if (items.length > previous.items.length) requestSync();
	}

	return {
		syncNow,
		requestSync,

		start() {
			unsubscribers = [
				services.network.subscribe(handleNetworkChange),
				services.appState.subscribe(handleAppStateChange),
				stores.queue.subscribe(handleQueueChange),
			];
			isStarted = true;
			runNow(isOnline() ? engine.sync : engine.loadCache);
		},

		stop() {
			isStarted = false;
			for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
			cancelScheduledWork();
		},
	};
}
