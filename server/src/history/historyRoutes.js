import { HISTORY_ENTITIES } from '@curvalis/domain/history/revisions';
import { idSchema } from '@curvalis/domain/schemas/fields';
import { Router } from 'express';
import { z } from 'zod';
import { readHistory } from './readHistory.js';

const pathSchema = z.object({
	spaceId: idSchema,
	entity: z.enum(HISTORY_ENTITIES),
	entityId: idSchema,
});

const querySchema = z.object({ cursor: z.coerce.number().int().min(1).optional() });

export function createHistoryRouter({ pool }) {
	const router = Router();

	router.get('/spaces/:spaceId/history/:entity/:entityId', async (request, response) => {
		const page = await readHistory(pool, {
			...pathSchema.parse(request.params),
			...querySchema.parse(request.query),
			userId: request.user.id,
		});
		response.json(page);
	});

	return router;
}
