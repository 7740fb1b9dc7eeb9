import { buildRecoveryChange, buildResentChange } from '@curvalis/domain/sync/buildChange';

import { createMutex } from '../storage/createMutex.js';
import { isUpload } from './attachments/uploadItems.js';
import { buildQueueItem } from './buildQueueItem.js';

/** Returns whether `item` of the rejected list can be sent again. A draft can only be copied. */
export function canRetryItem(item) {
	return item.kind === 'change' || item.kind === 'record';
}

/** Returns the user's actions on the rejected list. */
export function createRejectedActions({
	services,
	storage,
	cache,
	queue,
	rejected,
	attachments,
	unreadableNames,
}) {
	const runExclusive = createMutex();

	/** Returns null when there is nothing left to send. */
	function buildRetryChange({ kind, change, spaceId, entity, record }) {
		// The server replays its answer to a known change id, so a retry needs a new one.
		const id = services.createId();
		if (kind === 'change') return buildResentChange({ id, change });
		const currentRecord = cache.getCollection(spaceId, entity).getRecord(record.id);
		return buildRecoveryChange({ id, entity, lostRecord: record, currentRecord });
	}

	function queueChange(change, item) {
		if (isUpload(change)) return attachments.requeueUpload(change);
		return queue.putItems([{ ...buildQueueItem(change, item), retriedItemId: item.id }]);
	}

	async function retryItem(id) {
		const item = rejected.getItem(id);
		if (!item) return;
		if (!canRetryItem(item)) throw new Error(`Item ${id} of kind ${item.kind} cannot be retried`);

		const change = buildRetryChange(item);
		if (change) await queueChange(change, item);
		await rejected.removeItems([id]);
	}

	async function discardItem(id) {
		if (unreadableNames.includes(id)) await storage.removeEntries([id]);
		await rejected.removeItems([id]);
		await attachments.deleteUnusedFiles();
	}

	// One at a time, so that a double tap cannot queue an item twice.
	return {
		retryItem: (id) => runExclusive(() => retryItem(id)),
		discardItem: (id) => runExclusive(() => discardItem(id)),
	};
}
