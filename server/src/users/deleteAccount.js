import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { revokeSessions } from '../auth/sessionQueries.js';
import { withTransaction } from '../database/withTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { notifyUserSpacesChanged } from '../spaces/notifyUserSpacesChanged.js';
import { countOwnedSpaces, listSpaces } from '../spaces/spaceQueries.js';
import { deleteUser, lockUser } from './userQueries.js';

async function recordAccountDeletion(client, userId) {
	const event = { action: 'account_deleted', actorId: userId, memberId: userId };
	for (const space of await listSpaces(client, userId)) {
		await recordAuditEvent(client, { ...event, spaceId: space.id });
	}
}

/** Erases `user`. Their spaces keep what they wrote, and their name in its history and audit log. */
export function deleteAccount({ pool, clock }, user) {
	return withTransaction(pool, async (client) => {
		await lockUser(client, user.id);
		const ownedSpaceCount = await countOwnedSpaces(client, user.id);
		if (ownedSpaceCount > 0) {
			const message = `User ${user.id} has an ownedSpaceCount of ${ownedSpaceCount}`;
			throw new HttpError(409, 'owns_spaces', message);
		}

		await revokeSessions(client, { userId: user.id, now: clock.now() });
		await recordAccountDeletion(client, user.id);
		// It needs the memberships, and PostgreSQL delivers the notifications only at commit.
		await notifyUserSpacesChanged(client, user.id);
		await deleteUser(client, user);
	});
}
