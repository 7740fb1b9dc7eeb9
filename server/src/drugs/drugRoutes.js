import { drugSearchTextSchema } from '@curvalis/domain/schemas/treatment';
import { Router } from 'express';
import { z } from 'zod';
import { createRateLimit } from '../http/createRateLimit.js';
import { createDrugLookup } from './createDrugLookup.js';

const suggestionsQuerySchema = z.object({ text: drugSearchTextSchema });
const ingredientsQuerySchema = z.object({ rxcui: z.string().regex(/^\d{1,20}$/) });

// Drugs are named in the query string, because the request log records paths.
export function createDrugRouter(dependencies) {
	const router = Router();
	const lookup = createDrugLookup(dependencies);
	const userLimit = createRateLimit({
		pool: dependencies.pool,
		name: 'drug_lookups',
		limit: 120,
		windowSeconds: 60,
	});

	router.get('/drugs/suggestions', async (request, response) => {
		const { text } = suggestionsQuerySchema.parse(request.query);
		await userLimit.consume(request.user.id);
		response.json({ suggestions: await lookup.listSuggestions(text) });
	});

	router.get('/drugs/ingredients', async (request, response) => {
		const { rxcui } = ingredientsQuerySchema.parse(request.query);
		await userLimit.consume(request.user.id);
		response.json({ ingredients: await lookup.listIngredients(rxcui) });
	});

	return router;
}
