import { z } from 'zod';
import { createRateLimit } from '../http/createRateLimit.js';
import { HttpError } from '../http/HttpError.js';

const DEFAULT_TIMEOUT_MS = 5000;
// RxNav allows 20 requests a second. Any one second overlaps two windows at most.
const REQUESTS_PER_WINDOW = 10;

// A search without a match has no `conceptGroup`, and an empty group no `conceptProperties`.
const conceptsSchema = z
	.object({
		conceptGroup: z
			.array(
				z.object({
					conceptProperties: z.array(z.object({ rxcui: z.string(), name: z.string() })).nullish(),
				}),
			)
			.nullish(),
	})
	.transform(
		({ conceptGroup }) => conceptGroup?.flatMap((group) => group.conceptProperties ?? []) ?? [],
	);

const namesBodySchema = z.object({ displayTermsList: z.object({ term: z.array(z.string()) }) });
const productsBodySchema = z.object({ drugGroup: conceptsSchema });
const ingredientsBodySchema = z.object({ relatedGroup: conceptsSchema });

/**
 * Calls the RxNav API. Each method rejects with a 429 `HttpError` past the rate limit, which all
 * server processes share, and with a 503 one when RxNav is slow, fails or sends an unknown body.
 */
export function createRxNavClient({ baseUrl, pool, timeoutMs = DEFAULT_TIMEOUT_MS }) {
	const rateLimit = createRateLimit({
		pool,
		name: 'rxnav_requests',
		limit: REQUESTS_PER_WINDOW,
		windowSeconds: 1,
	});

	async function fetchBody(path, schema) {
		await rateLimit.consume('all');
		try {
			const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
				signal: AbortSignal.timeout(timeoutMs),
			});
			const text = await response.text();
			if (!response.ok) throw new Error(`RxNav responded with status ${response.status}`);
			return schema.parse(JSON.parse(text));
		} catch (cause) {
			throw new HttpError(503, 'drug_lookup_unavailable', 'The RxNav request failed', { cause });
		}
	}

	return {
		async listNames() {
			const body = await fetchBody('/displaynames.json', namesBodySchema);
			return body.displayTermsList.term;
		},

		/** Returns `{ rxcui, name }` for each product. `name` must be a whole ingredient or brand. */
		async listProducts(name) {
			const body = await fetchBody(
				`/drugs.json?${new URLSearchParams({ name })}`,
				productsBodySchema,
			);
			return body.drugGroup;
		},

		async listIngredients(rxcui) {
			const body = await fetchBody(`/rxcui/${rxcui}/related.json?tty=IN`, ingredientsBodySchema);
			return body.relatedGroup.map(({ name }) => name);
		},
	};
}
