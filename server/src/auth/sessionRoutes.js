import { Router } from 'express';
import { HttpError } from '../http/HttpError.js';
import { parsePathIds } from '../http/parsePathIds.js';
import {
	deleteSession,
	listActiveSessions,
	revokeSession,
	revokeSessions,
} from './sessionQueries.js';

export function createSessionRouter({ pool, clock }) {
	const router = Router();

	router.post('/auth/sign-out', async (request, response) => {
		await deleteSession(pool, request.session.id);
		response.status(204).end();
	});

	router.get('/sessions', async (request, response) => {
		const sessions = await listActiveSessions(pool, { userId: request.user.id, now: clock.now() });
		response.json({
			sessions: sessions.map((session) => ({
				...session,
				isCurrent: session.id === request.session.id,
			})),
		});
	});

	router.post('/sessions/revoke-others', async (request, response) => {
		await revokeSessions(pool, {
			userId: request.user.id,
			exceptSessionId: request.session.id,
			now: clock.now(),
		});
		response.status(204).end();
	});

	router.post('/sessions/:sessionId/revoke', async (request, response) => {
		const { sessionId } = parsePathIds(request);
		const isRevoked = await revokeSession(pool, {
			userId: request.user.id,
			sessionId,
			now: clock.now(),
		});
		if (!isRevoked) throw new HttpError(404, 'not_found', `The user has no session ${sessionId}`);
		response.status(204).end();
	});

	return router;
}
