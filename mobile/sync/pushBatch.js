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

/** Returns the results of a prefix of `changes`, halving a request that is refused as a whole. */
async function sendChanges(api, changes) {
	try {
		return await pushChanges(api, changes);
	} catch (error) {
		if (!REFUSED_REQUEST_CODES.includes(error.code)) throw error;
		if (changes.length > 1)
			return sendChanges(api, changes.slice(0, Math.ceil(changes.length / 2)));
		return [{ changeId: changes[0].id, status: 'rejected', error }];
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

	const results = await sendChanges(api, changes);
	const rejectedAt = services.clock.now().toISOString();
	const rejectedItems = [];
	const entityRecords = [];
	for (const { changeId, status, record, error } of results) {
		const item = queue.getItem(changeId);
		if (record) entityRecords.push([item.change.entity, record]);
		if (status === 'rejected') {
			rejectedItems.push(buildRejectedChange(item, { reason: error.code, rejectedAt }));
		}
	}

	await rejected.putItems(rejectedItems);
	await receiveRecords(context, entityRecords);
	await cache.flush();
	await queue.removeItems(results.map(({ changeId }) => changeId));
}
