import { spaceSchema } from '@curvalis/domain/schemas/space';
import { Router } from 'express';
import { parsePathIds } from '../http/parsePathIds.js';
import { createSpace } from './createSpace.js';
import { deleteSpace, renameSpace } from './spaceChanges.js';
import { listSpaces } from './spaceQueries.js';

export function createSpaceRouter({ pool, clock }) {
	const router = Router();

	router.get('/spaces', async (request, response) => {
		response.json({ spaces: await listSpaces(pool, request.user.id) });
	});

	router.post('/spaces', async (request, response) => {
		const { name } = spaceSchema.parse(request.body);
		const space = await createSpace(pool, { name, ownerId: request.user.id });
		response.status(201).json({ space });
	});

	router.patch('/spaces/:spaceId', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const { name } = spaceSchema.parse(request.body);
		response.json({ space: await renameSpace(pool, { spaceId, actorId: request.user.id, name }) });
	});

	router.delete('/spaces/:spaceId', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		await deleteSpace(pool, { spaceId, actorId: request.user.id, now: clock.now() });
		response.status(204).end();
	});

	return router;
}
