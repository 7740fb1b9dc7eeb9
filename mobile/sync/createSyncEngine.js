import { createMutex } from '../storage/createMutex.js';
import { createPuller } from './createPuller.js';
import { createRestoreDetector } from './createRestoreDetector.js';
import { pushBatch } from './pushBatch.js';
import { buildUnreadableEntry } from './rejectedItems.js';

/**
 * Returns the steps that sync one account. They run one at a time, use no timer, and can be
 * repeated after a failure or a kill at any point. `createSyncScheduler` decides when they run.
 */
export function createSyncEngine(accountContext) {
	const { services, stores, cache, checkpoint, queue, rejected, unreadableNames } = accountContext;
	const context = { ...accountContext, restoreDetector: createRestoreDetector(accountContext) };
	const { pullPage, pullPages } = createPuller(context);
	const runExclusive = createMutex();
	let isCacheLoaded = false;
	let queuedSync = null;

	async function loadCache() {
		if (isCacheLoaded) return;
		await cache.loadRecords({ resetCursor: () => checkpoint.saveFields({ cursor: null }) });
		const rejectedAt = services.clock.now().toISOString();
		const unreportedNames = unreadableNames.filter((name) => !rejected.getItem(name));
		await rejected.putItems(unreportedNames.map((name) => buildUnreadableEntry(name, rejectedAt)));
		isCacheLoaded = true;
	}

	/** Returns a server or storage error instead of throwing it, so that it does not stop pulls. */
	async function pushAll() {
		try {
			while (queue.listItems().length > 0) await pushBatch(context);
			return null;
		} catch (error) {
			if (error.status >= 500 || error.code === 'storage_failed') return error;
			throw error;
		}
	}

	async function syncAll() {
		stores.sync.setState({ isSyncing: true });
		let pushError = null;
		let hasMore = true;
		while (hasMore) {
			pushError ??= await pushAll();
			({ hasMore } = await pullPages());
		}
		if (pushError) throw pushError;
	}

	/** Runs `step` on the loaded cache, and publishes its outcome. */
	async function runStep(step) {
		try {
			await loadCache();
			const result = await step();
			stores.sync.setState({ isSyncing: false, error: null });
			return result;
		} catch (error) {
			if (error.code !== 'canceled') stores.sync.setState({ isSyncing: false, error });
			throw error;
		}
	}

	const queueStep = (step) => runExclusive(() => runStep(step));

	return {
		/** Reads the cached records into memory. Every other step does so first if needed. */
		loadCache: () => queueStep(loadCache),
		pushBatch: () => queueStep(() => pushBatch(context)),
		pullPage: (options) => queueStep(() => pullPage(options)),

		/** Pushes and pulls everything. Calls made before it starts share one run. */
		sync() {
			queuedSync ??= runExclusive(() => {
				queuedSync = null;
				return runStep(syncAll);
			});
			return queuedSync;
		},
	};
}
