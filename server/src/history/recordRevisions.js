import { HISTORY_ENTITIES, describeRevision } from '@curvalis/domain/history/revisions';
import { recordAuditEvents } from '../audit/recordAuditEvent.js';
import { insertRevisions } from './revisionQueries.js';

function buildAuditEvent({ action, patientId, entity, entityId, changedFields, writtenAt }) {
	return { action, patientId, entity, entityId, changedFields, occurredAt: writtenAt };
}

/**
 * Adds `revisions`, each a `{ change, previousRecord, record }`, to the history and to the audit
 * log, with one statement for each. `client` is in the transaction that writes the records.
 */
export async function recordRevisions(client, { spaceId, authorId }, revisions) {
	const descriptions = revisions.map(describeRevision);
	await insertRevisions(
		client,
		{ spaceId, authorId },
		descriptions.filter(({ entity }) => HISTORY_ENTITIES.includes(entity)),
	);
	await recordAuditEvents(
		client,
		{ spaceId, actorId: authorId },
		descriptions.map(buildAuditEvent),
	);
}
