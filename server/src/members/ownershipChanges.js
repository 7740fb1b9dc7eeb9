import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { HttpError } from '../http/HttpError.js';
import { checkCanOwnAnotherSpace } from '../spaces/createSpace.js';
import { notifyUserSpacesChanged } from '../spaces/notifyUserSpacesChanged.js';
import { replaceOwner } from '../spaces/spaceQueries.js';
import { requireNonOwnerMember } from './memberChanges.js';
import { findMember, setMemberAccess, setOwnershipOffer } from './memberQueries.js';
import { requireMembership, withOwnedSpaceLock, withSpaceLock } from './spaceAccess.js';

function withOfferedSpaceLock(pool, { spaceId, userId }, callback) {
	async function authorize(database) {
		await requireMembership(database, { spaceId, userId });
		const member = await findMember(database, { spaceId, userId });
		if (!member?.hasOwnershipOffer) {
			throw new HttpError(404, 'not_found', `Space ${spaceId} is not offered to the user`);
		}
	}
	return withSpaceLock(pool, { spaceId, authorize }, callback);
}

/** Replaces any earlier offer. No permission changes until `userId` accepts. */
export function offerOwnership(pool, { spaceId, actorId, userId }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await requireNonOwnerMember(client, { spaceId, userId });
		await setOwnershipOffer(client, { spaceId, userId });
		await recordAuditEvent(client, {
			spaceId,
			actorId,
			action: 'ownership_offered',
			memberId: userId,
		});
	});
}

export function withdrawOwnershipOffer(pool, { spaceId, actorId }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await setOwnershipOffer(client, { spaceId, userId: null });
		await recordAuditEvent(client, { spaceId, actorId, action: 'ownership_offer_withdrawn' });
	});
}

export function declineOwnership(pool, { spaceId, userId }) {
	return withOfferedSpaceLock(pool, { spaceId, userId }, async (client) => {
		await setOwnershipOffer(client, { spaceId, userId: null });
		await recordAuditEvent(client, { spaceId, actorId: userId, action: 'ownership_declined' });
	});
}

/** Makes `userId` the owner. The previous owner stays as a member who edits every section. */
export function acceptOwnership(pool, { spaceId, userId }) {
	return withOfferedSpaceLock(pool, { spaceId, userId }, async (client) => {
		await checkCanOwnAnotherSpace(client, userId);
		const previousOwnerId = await replaceOwner(client, { spaceId, userId });
		const permissions = buildUniformPermissions('edit');
		await setMemberAccess(client, {
			spaceId,
			userId: previousOwnerId,
			role: 'member',
			permissions,
		});
		await setMemberAccess(client, { spaceId, userId, role: 'owner', permissions });
		await setOwnershipOffer(client, { spaceId, userId: null });
		await recordAuditEvent(client, {
			spaceId,
			actorId: userId,
			action: 'ownership_accepted',
			memberId: previousOwnerId,
		});
		// Another space of the previous owner may have become writable.
		await notifyUserSpacesChanged(client, previousOwnerId);
	});
}
