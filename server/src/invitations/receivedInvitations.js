import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { HttpError } from '../http/HttpError.js';
import { insertMembership } from '../members/memberQueries.js';
import { withSpaceLock } from '../members/spaceAccess.js';
import { findSpace } from '../spaces/spaceQueries.js';
import { notifyUserChanged } from '../sync/notifications.js';
import { findUnansweredInvitation, setInvitationStatus } from './invitationQueries.js';

/** Another address's invitation gets the same error as an unknown one. */
async function requireReceivedInvitation(database, { invitationId, user, now }) {
	const invitation = await findUnansweredInvitation(database, { invitationId, now });
	if (invitation?.email !== user.email || invitation.status !== 'pending') {
		throw new HttpError(404, 'not_found', `The user has no pending invitation ${invitationId}`);
	}
	return invitation;
}

/** Runs `callback(client, invitation)` under the lock of the invitation's space. */
async function withReceivedInvitation(pool, { invitationId, user, now }, callback) {
	const authorize = (database) => requireReceivedInvitation(database, { invitationId, user, now });
	const { spaceId } = await authorize(pool);
	return withSpaceLock(pool, { spaceId, authorize }, callback);
}

/** Returns the space as its new member sees it. */
export function acceptInvitation(pool, { invitationId, user, now }) {
	return withReceivedInvitation(pool, { invitationId, user, now }, async (client, invitation) => {
		const { spaceId, role, permissions } = invitation;
		await setInvitationStatus(client, invitationId, 'accepted');
		await insertMembership(client, { spaceId, userId: user.id, role, permissions });
		await recordAuditEvent(client, {
			spaceId,
			actorId: user.id,
			action: 'invitation_accepted',
			access: { role, permissions },
		});
		await notifyUserChanged(client, user.id);
		return findSpace(client, { spaceId, userId: user.id });
	});
}

export function declineInvitation(pool, { invitationId, user, now }) {
	return withReceivedInvitation(pool, { invitationId, user, now }, async (client, { spaceId }) => {
		await setInvitationStatus(client, invitationId, 'declined');
		await recordAuditEvent(client, { spaceId, actorId: user.id, action: 'invitation_declined' });
	});
}
