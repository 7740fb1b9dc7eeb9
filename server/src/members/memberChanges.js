import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { HttpError } from '../http/HttpError.js';
import { deleteMembership, findMember, setMemberAccess } from './memberQueries.js';
import { requireMembership, withOwnedSpaceLock, withSpaceLock } from './spaceAccess.js';

/** Returns the member `userId`. A space always keeps its owner, so the owner is refused. */
export async function requireNonOwnerMember(database, { spaceId, userId }) {
	const member = await findMember(database, { spaceId, userId });
	if (!member) {
		throw new HttpError(404, 'not_found', `User ${userId} is not a member of space ${spaceId}`);
	}
	if (member.role === 'owner') {
		throw new HttpError(403, 'forbidden', `User ${userId} is the owner of space ${spaceId}`);
	}
	return member;
}

/** Returns the updated member. */
export function changeMemberAccess(pool, { spaceId, actorId, userId, role, permissions }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await requireNonOwnerMember(client, { spaceId, userId });
		const isChanged = await setMemberAccess(client, { spaceId, userId, role, permissions });
		const member = await findMember(client, { spaceId, userId });
		if (isChanged) {
			await recordAuditEvent(client, {
				spaceId,
				actorId,
				action: 'access_changed',
				memberId: userId,
				access: { role, permissions: member.permissions },
			});
		}
		return member;
	});
}

export function removeMember(pool, { spaceId, actorId, userId }) {
	return withOwnedSpaceLock(pool, { spaceId, actorId }, async (client) => {
		await requireNonOwnerMember(client, { spaceId, userId });
		await deleteMembership(client, { spaceId, userId });
		await recordAuditEvent(client, {
			spaceId,
			actorId,
			action: 'member_removed',
			memberId: userId,
		});
	});
}

export function leaveSpace(pool, { spaceId, userId }) {
	const authorize = (database) => requireMembership(database, { spaceId, userId });
	return withSpaceLock(pool, { spaceId, authorize }, async (client) => {
		await requireNonOwnerMember(client, { spaceId, userId });
		await deleteMembership(client, { spaceId, userId });
		await recordAuditEvent(client, {
			spaceId,
			actorId: userId,
			action: 'member_left',
			memberId: userId,
		});
	});
}
