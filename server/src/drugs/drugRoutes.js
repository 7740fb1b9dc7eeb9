import { drugSearchTextSchema } from '@curvalis/domain/schemas/treatment';
import { secondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';
import { createRateLimit } from '../http/createRateLimit.js';
import { createDrugLookup } from './createDrugLookup.js';

const MAX_LOOKUPS_PER_MINUTE = 120;

const suggestionsQuerySchema = z.object({ text: drugSearchTextSchema });
const ingredientsQuerySchema = z.object({ rxcui: z.string().regex(/^\d{1,20}$/) });

// Drugs are named in the query string, because the request log records paths.
export function createDrugRouter(dependencies) {
	const router = Router();
	const lookup = createDrugLookup(dependencies);
	const lookupsPerUser = createRateLimit({
		pool: dependencies.pool,
		name: 'drug_lookups',
		limit: MAX_LOOKUPS_PER_MINUTE,
		windowSeconds: secondsInMinute,
	});

	router.get('/drugs/suggestions', async (request, response) => {
		const { text } = suggestionsQuerySchema.parse(request.query);
		await lookupsPerUser.consume(request.user.id);
		response.json({ suggestions: await lookup.listSuggestions(text) });
	});

	router.get('/drugs/ingredients', async (request, response) => {
		const { rxcui } = ingredientsQuerySchema.parse(request.query);
		await lookupsPerUser.consume(request.user.id);
		response.json({ ingredients: await lookup.listIngredients(rxcui) });
	});

	return router;
}
