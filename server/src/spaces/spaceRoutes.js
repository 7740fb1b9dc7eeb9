import { spaceSchema } from '@curvalis/domain/schemas/space';
import { Router } from 'express';
import { createSpace } from './createSpace.js';
import { listSpaces } from './spaceQueries.js';

export function createSpaceRouter({ pool }) {
	const router = Router();

	router.get('/spaces', async (request, response) => {
		response.json({ spaces: await listSpaces(pool, request.user.id) });
	});

	router.post('/spaces', async (request, response) => {
		const { name } = spaceSchema.parse(request.body);
		const space = await createSpace(pool, { name, ownerId: request.user.id });
		response.status(201).json({ space });
	});

	return router;
}
