import { randomUUID } from 'node:crypto';
import { changeSchema } from '@curvalis/domain/schemas/change';
import { applyChanges } from '@curvalis/domain/sync/applyChanges';
import { ChangeError, buildRejection } from '@curvalis/domain/sync/ChangeError';
import { parseWithSchema } from '@curvalis/domain/sync/parseValues';
import { eraseDeletedAttachments } from '../attachments/deleteBlobs.js';
import { createTransactionQueue } from '../database/createTransactionQueue.js';
import { recordRevisions } from '../history/recordRevisions.js';
import { findMemberships } from '../members/memberQueries.js';
import { lockSpaceCounter, writeSpaceRecords } from '../records/spaceWrites.js';
import { listPublishableTemplateIds } from './listPublishableTemplateIds.js';
import { loadBatchRecords } from './loadBatchRecords.js';
import { findOutcomes, insertOutcomes } from './pushQueries.js';

/** Returns `{ change }`, or `{ result }` for a malformed change, which must not block the others. */
function parseEntry(input) {
	try {
		return { change: parseWithSchema(changeSchema, input, 'change') };
	} catch (error) {
		return { result: buildRejection(input.id, error) };
	}
}

function isAppliedAttachmentDelete({ change, result }) {
	return change.entity === 'attachment' && change.op === 'delete' && result.status === 'applied';
}

function rejectAsNonMember(spaceId, changes) {
	const error = new ChangeError('forbidden', `the user is not a member of space ${spaceId}`);
	return changes.map((change) => buildRejection(change.id, error));
}

/** Returns `pushChanges(userId, changes)`, which resolves to one result per change, in order. */
export function createPushChanges({ pool, clock, catalogue, blobStore }) {
	const enqueueTransaction = createTransactionQueue(pool);

	async function applyBatch(client, { userId, spaceId, changes }) {
		const counter = await lockSpaceCounter(client, spaceId);
		// A separate statement sees a permission change that committed while this waited for the lock.
		const [membership] = await findMemberships(client, userId, [spaceId]);
		if (!membership) return rejectAsNonMember(spaceId, changes);

		const changeIds = changes.map((change) => change.id);
		const publishableIds = await listPublishableTemplateIds(client, userId, changes);
		const batch = applyChanges({
			changes,
			records: await loadBatchRecords(client, spaceId, changes),
			counter,
			storedOutcomes: await findOutcomes(client, spaceId, changeIds),
			userId,
			membership,
			canPublishTemplate: (templateId) => publishableIds.includes(templateId),
			catalogue,
			currentTime: clock.now().toISOString(),
			createId: randomUUID,
		});

		await writeSpaceRecords(client, spaceId, batch);
		await recordRevisions(client, { spaceId, authorId: userId }, batch.revisions);
		await insertOutcomes(client, spaceId, batch.newOutcomes);
		return batch.results;
	}

	return async function pushChanges(userId, inputs) {
		const entries = inputs.map(parseEntry);
		const validEntries = entries.filter((entry) => entry.change);
		const spaceIds = [...new Set(validEntries.map((entry) => entry.change.spaceId))];
		// Checked before the transaction too, so that a non-member never takes a space's lock.
		const memberships = await findMemberships(pool, userId, spaceIds);

		for (const spaceId of spaceIds) {
			const spaceEntries = validEntries.filter((entry) => entry.change.spaceId === spaceId);
			const changes = spaceEntries.map((entry) => entry.change);
			const results = memberships.some((membership) => membership.spaceId === spaceId)
				? await enqueueTransaction(spaceId, (client) =>
						applyBatch(client, { userId, spaceId, changes }),
					)
				: rejectAsNonMember(spaceId, changes);
			for (const [index, entry] of spaceEntries.entries()) entry.result = results[index];
			// After the commit, so that deleting large files does not hold the space's lock.
			if (spaceEntries.some(isAppliedAttachmentDelete)) {
				await eraseDeletedAttachments({ pool, blobStore }, spaceId);
			}
		}
		return entries.map((entry) => entry.result);
	};
}
