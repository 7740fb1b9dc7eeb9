import { MAX_CHANGES_PER_PUSH } from '@curvalis/domain/schemas/change';

import { pushChanges } from '../api/syncApi.js';
import { receiveRecords } from './receiveRecords.js';
import { buildRejectedChange } from './rejectedItems.js';

/** Small enough to upload within the request timeout on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 200_000;
const REFUSED_REQUEST_CODES = ['validation_failed', 'payload_too_large'];

/** Returns the longest prefix of `items` within the limits, and at least one item. */
function takeBatch(items) {
	const batch = [];
	let jsonLength = 0;
	for (const item of items.slice(0, MAX_CHANGES_PER_PUSH)) {
		jsonLength += JSON.stringify(item.change).length;
		if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
		batch.push(item);
	}
	return batch;
}

/** Returns the response for a prefix of `changes`, halving a request that is refused as a whole. */
async function sendChanges(api, changes) {
	try {
		return await pushChanges(api, changes);
	} catch (error) {
		if (!REFUSED_REQUEST_CODES.includes(error.code)) throw error;
		if (changes.length > 1)
			return sendChanges(api, changes.slice(0, Math.ceil(changes.length / 2)));
		return { results: [{ changeId: changes[0].id, status: 'rejected', error }] };
	}
}

/**
 * Pushes the oldest pending changes. They leave the queue last, so after an interruption they are
 * pushed again under the same ids and the server replays its results.
 */
export async function pushBatch(context) {
	const { services, api, cache, queue, rejected } = context;
	const changes = takeBatch(queue.listItems()).map(({ change }) => change);
	if (changes.length === 0) return;

	const { results, lostVersions } = await sendChanges(api, changes);
	const receivedAt = services.clock.now().toISOString();
	const rejectedItems = [];
	const acceptedIds = [];
	const entityRecords = [];
	for (const { changeId, status, record, error } of results) {
		const item = queue.getItem(changeId);
		const { entity, entityId, spaceId } = item.change;
		if (status === 'rejected') {
			rejectedItems.push(buildRejectedChange(item, { reason: error.code, rejectedAt: receivedAt }));
			if (record) entityRecords.push([entity, record]);
		} else {
			acceptedIds.push(changeId);
			// A replay has no record once that is hidden, and the cached copy lacks the change.
			entityRecords.push([entity, record ?? { id: entityId, spaceId, deletedAt: receivedAt }]);
		}
	}

	// The move ends before the flush, which can fail: the user can retry an item once it is listed.
	await rejected.putItems(rejectedItems);
	await queue.removeItems(rejectedItems.map(({ id }) => id));
	await receiveRecords(context, entityRecords, lostVersions);
	await cache.flush();
	await queue.removeItems(acceptedIds);
}
