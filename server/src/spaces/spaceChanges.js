import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { withOwnedSpaceLock } from '../members/spaceAccess.js';
import { notifyUserSpacesChanged } from './notifyUserSpacesChanged.js';
import { findSpace, markSpaceDeleted, setSpaceName } from './spaceQueries.js';

/** Returns the renamed space. */
export function renameSpace(pool, { spaceId, actorId, name }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await setSpaceName(client, { spaceId, name });
		return findSpace(client, { spaceId, userId: actorId });
	});
}

/** Ends everyone's access at once. The content stays until `eraseExpiredSpaces` removes it. */
export function deleteSpace(pool, { spaceId, actorId, now }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await markSpaceDeleted(client, { spaceId, now });
		await recordAuditEvent(client, { spaceId, actorId, action: 'space_deleted' });
		// Another space of the owner may have become writable.
		await notifyUserSpacesChanged(client, actorId);
	});
}
