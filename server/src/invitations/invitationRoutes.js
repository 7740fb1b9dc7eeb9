import { invitationSchema } from '@curvalis/domain/schemas/membership';
import { Router } from 'express';
import { parsePathIds } from '../http/parsePathIds.js';
import { listOwnershipOffers } from '../members/memberQueries.js';
import { requireOwner } from '../members/spaceAccess.js';
import { createInvitationSender } from './createInvitationSender.js';
import { listReceivedInvitations, listSentInvitations } from './invitationQueries.js';
import { acceptInvitation, declineInvitation } from './receivedInvitations.js';
import { revokeInvitation } from './sentInvitations.js';

export function createInvitationRouter(dependencies) {
	const { pool, clock } = dependencies;
	const { sendInvitation, resendInvitation } = createInvitationSender(dependencies);
	const router = Router();

	router.get('/spaces/:spaceId/invitations', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await requireOwner(pool, { spaceId, userId: request.user.id });
		response.json({ invitations: await listSentInvitations(pool, { spaceId, now: clock.now() }) });
	});

	router.post('/spaces/:spaceId/invitations', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const values = invitationSchema.parse(request.body);
		const invitation = await sendInvitation({ spaceId, actorId: request.user.id, ...values });
		response.status(201).json({ invitation });
	});

	router.post('/spaces/:spaceId/invitations/:invitationId/resend', async (request, response) => {
		const { spaceId, invitationId } = parsePathIds(request);
		const invitation = await resendInvitation({ spaceId, actorId: request.user.id, invitationId });
		response.json({ invitation });
	});

	router.delete('/spaces/:spaceId/invitations/:invitationId', async (request, response) => {
		const { spaceId, invitationId } = parsePathIds(request);
		const actorId = request.user.id;
		await revokeInvitation(pool, { spaceId, actorId, invitationId, now: clock.now() });
		response.status(204).end();
	});

	router.get('/invitations', async (request, response) => {
		const { id: userId, email } = request.user;
		response.json({
			invitations: await listReceivedInvitations(pool, { email, now: clock.now() }),
			ownershipOffers: await listOwnershipOffers(pool, userId),
		});
	});

	router.post('/invitations/:invitationId/accept', async (request, response) => {
		const { invitationId } = parsePathIds(request);
		const { user } = request;
		response.json({
			space: await acceptInvitation(pool, { invitationId, user, now: clock.now() }),
		});
	});

	router.post('/invitations/:invitationId/decline', async (request, response) => {
		const { invitationId } = parsePathIds(request);
		await declineInvitation(pool, { invitationId, user: request.user, now: clock.now() });
		response.status(204).end();
	});

	return router;
}
