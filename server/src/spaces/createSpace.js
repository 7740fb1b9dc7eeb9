import { buildUniformPermissions } from '@curvalis/domain/permissions/permissions';
import { MAX_FREE_OWNED_SPACES } from '@curvalis/domain/subscriptions/freeLimits';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { withTransaction } from '../database/withTransaction.js';
import { HttpError } from '../http/HttpError.js';
import { insertMembership } from '../members/memberQueries.js';
import { hasPremium } from '../subscriptions/subscriptionQueries.js';
import { notifyUserChanged } from '../sync/notifications.js';
import { lockUser } from '../users/userQueries.js';
import { countOwnedSpaces, findSpace, insertSpace } from './spaceQueries.js';

export async function checkCanOwnAnotherSpace(client, userId) {
	await lockUser(client, userId);
	const ownedSpaceCount = await countOwnedSpaces(client, userId);
	if (ownedSpaceCount >= MAX_FREE_OWNED_SPACES && !(await hasPremium(client, userId))) {
		const message = `Owning more than ${MAX_FREE_OWNED_SPACES} space requires a subscription`;
		throw new HttpError(402, 'subscription_required', message);
	}
}

/** Returns the new space as `listSpaces` gives it to its owner. */
export function createSpace(pool, { name, ownerId }) {
	return withTransaction(pool, async (client) => {
		await checkCanOwnAnotherSpace(client, ownerId);
		const spaceId = await insertSpace(client, { name, ownerId });
		await insertMembership(client, {
			spaceId,
			userId: ownerId,
			role: 'owner',
			permissions: buildUniformPermissions('edit'),
		});
		await recordAuditEvent(client, { spaceId, actorId: ownerId, action: 'space_created' });
		await notifyUserChanged(client, ownerId);
		return findSpace(client, { spaceId, userId: ownerId });
	});
}
