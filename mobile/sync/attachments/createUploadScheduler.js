import { isConnected } from './connection.js';
import { hasFailed, isUnsent } from './uploadItems.js';

const BASE_RETRY_DELAY_MS = 2000;
const STORAGE_RETRY_DELAY_MS = 60_000;

/** Returns 2, 8 and 32 seconds for the first three failures. */
function getRetryDelayMs(failureCount) {
	return BASE_RETRY_DELAY_MS * 4 ** Math.max(0, failureCount - 1);
}

/** Once started, calls `attemptUpload(id)` for one waiting item at a time, oldest first. */
export function createUploadScheduler({ stores, attemptUpload }) {
	const retryTimerIds = new Map();
	let unsubscribers = [];
	let isUploading = false;

	const isStarted = () => unsubscribers.length > 0;
	const listWaitingItems = () =>
		stores.uploads.getState().items.filter((item) => isUnsent(item) && !hasFailed(item));

	/** The server refuses a file until it has the patient, whose create may still be queued. */
	function hasPendingPatient({ patientId }) {
		return stores.queue.getState().items.some(({ change }) => change.entityId === patientId);
	}

	function findNextItem() {
		if (!isStarted() || !isConnected(stores.sync.getState())) return undefined;
		return listWaitingItems().find(
			(item) => !retryTimerIds.has(item.id) && !hasPendingPatient(item),
		);
	}

	function scheduleRetry(id, delayMs) {
		if (!isStarted()) return;
		const timerId = setTimeout(() => {
			retryTimerIds.delete(id);
			uploadWaitingItems();
		}, delayMs);
		retryTimerIds.set(id, timerId);
	}

	async function runAttempt(id) {
		try {
			await attemptUpload(id);
			const item = listWaitingItems().find((waitingItem) => waitingItem.id === id);
			if (item) scheduleRetry(id, getRetryDelayMs(item.failureCount));
		} catch (error) {
			// An attempt rejects only when its outcome cannot be stored.
			scheduleRetry(id, STORAGE_RETRY_DELAY_MS);
			stores.sync.setState({ error });
		}
	}

	async function uploadWaitingItems() {
		if (isUploading) return;
		isUploading = true;
		for (let item = findNextItem(); item; item = findNextItem()) await runAttempt(item.id);
		isUploading = false;
	}

	return {
		start() {
			const observedStores = [stores.uploads, stores.queue, stores.sync];
			unsubscribers = observedStores.map((store) => store.subscribe(uploadWaitingItems));
			uploadWaitingItems();
		},

		stop() {
			for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
			for (const timerId of retryTimerIds.values()) clearTimeout(timerId);
			retryTimerIds.clear();
		},
	};
}
