import { idSchema } from '@curvalis/domain/schemas/fields';
import { accessSchema } from '@curvalis/domain/schemas/membership';
import { Router } from 'express';
import { z } from 'zod';
import { parsePathIds } from '../http/parsePathIds.js';
import { changeMemberAccess, leaveSpace, removeMember } from './memberChanges.js';
import { listMembers } from './memberQueries.js';
import {
	acceptOwnership,
	declineOwnership,
	offerOwnership,
	withdrawOwnershipOffer,
} from './ownershipChanges.js';
import { requireOwner } from './spaceAccess.js';

const ownershipOfferSchema = z.object({ userId: idSchema });

export function createMemberRouter({ pool }) {
	const router = Router();

	router.get('/spaces/:spaceId/members', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await requireOwner(pool, { spaceId, userId: request.user.id });
		response.json({ members: await listMembers(pool, spaceId) });
	});

	router.patch('/spaces/:spaceId/members/:userId', async (request, response) => {
		const { spaceId, userId } = parsePathIds(request);
		const access = accessSchema.parse(request.body);
		const actorId = request.user.id;
		response.json({
			member: await changeMemberAccess(pool, { spaceId, actorId, userId, ...access }),
		});
	});

	router.delete('/spaces/:spaceId/members/:userId', async (request, response) => {
		const { spaceId, userId } = parsePathIds(request);
		const actorId = request.user.id;
		if (userId === actorId) await leaveSpace(pool, { spaceId, userId });
		else await removeMember(pool, { spaceId, actorId, userId });
		response.status(204).end();
	});

	router.put('/spaces/:spaceId/ownership-offer', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const { userId } = ownershipOfferSchema.parse(request.body);
		await offerOwnership(pool, { spaceId, actorId: request.user.id, userId });
		response.status(204).end();
	});

	router.delete('/spaces/:spaceId/ownership-offer', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await withdrawOwnershipOffer(pool, { spaceId, actorId: request.user.id });
		response.status(204).end();
	});

	router.post('/spaces/:spaceId/ownership-offer/accept', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await acceptOwnership(pool, { spaceId, userId: request.user.id });
		response.status(204).end();
	});

	router.post('/spaces/:spaceId/ownership-offer/decline', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await declineOwnership(pool, { spaceId, userId: request.user.id });
		response.status(204).end();
	});

	return router;
}
