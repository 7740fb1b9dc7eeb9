import { Router } from 'express';
import { deleteSession } from './sessionQueries.js';

export function createSessionRouter({ pool }) {
	const router = Router();

	router.post('/auth/sign-out', async (request, response) => {
		await deleteSession(pool, request.session.id);
		response.status(204).end();
	});

	return router;
}
