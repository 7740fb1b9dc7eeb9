import { revokeSessions } from '../auth/sessionQueries.js';
import { withTransaction } from '../database/withTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { notifyUserSpacesChanged } from '../spaces/notifyUserSpacesChanged.js';
import { countOwnedSpaces } from '../spaces/spaceQueries.js';
import { deleteUser, lockUser } from './userQueries.js';

/** Erases `user`. The clinical records that they wrote stay in their spaces, with only their id. */
export function deleteAccount({ pool, clock }, user) {
	return withTransaction(pool, async (client) => {
		await lockUser(client, user.id);
		const ownedSpaceCount = await countOwnedSpaces(client, user.id);
		if (ownedSpaceCount > 0) {
			const message = `User ${user.id} has an ownedSpaceCount of ${ownedSpaceCount}`;
			throw new HttpError(409, 'owns_spaces', message);
		}

		await revokeSessions(client, { userId: user.id, now: clock.now() });
		// It needs the memberships, and PostgreSQL delivers the notifications only at commit.
		await notifyUserSpacesChanged(client, user.id);
		await deleteUser(client, user);
	});
}
