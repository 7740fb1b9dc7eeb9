import { withTransaction } from '../database/withTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { lockSpaceCounter } from '../records/spaceWrites.js';
import { notifySpaceChanged } from '../sync/notifications.js';
import { findMemberships } from './memberQueries.js';

/** Returns `{ role, permissions }`. A deleted or unknown space is a 403 like any other. */
export async function requireMembership(database, { spaceId, userId }) {
	const [membership] = await findMemberships(database, userId, [spaceId]);
	if (!membership) {
		throw new HttpError(403, 'forbidden', `The user is not a member of space ${spaceId}`);
	}
	return membership;
}

export async function requireOwner(database, { spaceId, userId }) {
	const membership = await requireMembership(database, { spaceId, userId });
	if (membership.role !== 'owner') {
		throw new HttpError(403, 'forbidden', `The user is not the owner of space ${spaceId}`);
	}
	return membership;
}

/**
 * Runs `callback(client, authorization)` in a transaction that holds the space's counter lock, and
 * notifies the members' pulls. A push therefore sees either the old permissions or the new ones.
 * `authorize(database)` throws or returns the authorization. It also runs before the transaction,
 * so that a refused request never takes the lock.
 */
export async function withSpaceLock(pool, { spaceId, authorize }, callback) {
	await authorize(pool);
	return withTransaction(pool, async (client) => {
		await lockSpaceCounter(client, spaceId);
		const result = await callback(client, await authorize(client));
		await notifySpaceChanged(client, spaceId);
		return result;
	});
}

/** `withSpaceLock` for a change that `actorId` may make only as the space's owner. */
export function withOwnedSpaceLock(pool, { spaceId, actorId }, callback) {
	const authorize = (database) => requireOwner(database, { spaceId, userId: actorId });
	return withSpaceLock(pool, { spaceId, authorize }, callback);
}
