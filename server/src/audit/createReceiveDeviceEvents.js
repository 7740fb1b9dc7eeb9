import { secondsInDay } from 'date-fns/constants';
import { createRateLimit } from '../http/createRateLimit.js';
import { HttpError } from '../http/HttpError.js';
import { findMemberships } from '../members/memberQueries.js';
import { isFormerMember } from './auditQueries.js';
import { recordAuditEvents } from './recordAuditEvent.js';

export const MAX_FORMER_MEMBER_REQUESTS_PER_DAY = 10;

function buildAuditEvent({ id, attachmentId, ...event }) {
	return {
		...event,
		deviceEventId: id,
		entity: attachmentId && 'attachment',
		entityId: attachmentId,
	};
}

/**
 * Returns `receiveDeviceEvents({ spaceId, userId, events })`. A former member may call it too:
 * what their device opened offline, before it learned of the removal, belongs in the log.
 */
export function createReceiveDeviceEvents({ pool }) {
	const requestsPerFormerMember = createRateLimit({
		pool,
		name: 'former_member_audit_events',
		limit: MAX_FORMER_MEMBER_REQUESTS_PER_DAY,
		windowSeconds: secondsInDay,
	});

	async function authorizeSender({ spaceId, userId }) {
		const [membership] = await findMemberships(pool, userId, [spaceId]);
		if (membership) return;
		if (!(await isFormerMember(pool, { spaceId, userId }))) {
			throw new HttpError(403, 'forbidden', `The user is not a member of space ${spaceId}`);
		}
		await requestsPerFormerMember.consume(`${spaceId}:${userId}`);
	}

	return async function receiveDeviceEvents({ spaceId, userId, events }) {
		await authorizeSender({ spaceId, userId });
		await recordAuditEvents(pool, { spaceId, actorId: userId }, events.map(buildAuditEvent));
	};
}
