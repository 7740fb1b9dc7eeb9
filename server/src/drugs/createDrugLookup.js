import { normalizeText } from '@curvalis/domain/text/normalizeText';
import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { createRxNavClient } from './createRxNavClient.js';
import { findLeadingName, matchNames, matchProducts } from './matchSuggestions.js';

const CACHE_TTL_MS = 12 * millisecondsInHour;
const MAX_CACHE_ENTRY_COUNT = 2000;
const MAX_SUGGESTION_COUNT = 8;

/** Caches the results of `load(key)`. Concurrent calls share one load, and a failure is not kept. */
function cacheResults(load, clock) {
	const cache = new LRUCache({
		max: MAX_CACHE_ENTRY_COUNT,
		ttl: CACHE_TTL_MS,
		ttlResolution: 0,
		perf: { now: () => clock.now().getTime() },
		fetchMethod: (key) => load(key),
	});
	return (key) => cache.fetch(key);
}

export function createDrugLookup({ config, pool, clock, logger }) {
	const rxnav = createRxNavClient({ baseUrl: config.rxnavUrl, pool });
	const listProducts = cacheResults(rxnav.listProducts, clock);
	const listIngredients = cacheResults(rxnav.listIngredients, clock);
	const getNamesByKey = cacheResults(async () => {
		const names = await rxnav.listNames();
		return new Map(names.map((name) => [normalizeText(name), name]));
	}, clock);

	/** Without RxNav's large list of names, a first word typed in full still finds its products. */
	async function getSearchableNames(text) {
		try {
			return await getNamesByKey('all');
		} catch (error) {
			logger.warn({ err: error }, 'The RxNav name list is unavailable');
			const [firstWord] = text.split(' ');
			return new Map([[firstWord, firstWord]]);
		}
	}

	/** Returns the products of the drug that `typedText` names, then the names that complete it. */
	async function listSuggestions(typedText) {
		const text = normalizeText(typedText);
		const namesByKey = await getSearchableNames(text);
		const name = findLeadingName(namesByKey, text);
		const products = name ? matchProducts(await listProducts(name), text.slice(name.length)) : [];
		return [...products, ...matchNames(namesByKey, text)].slice(0, MAX_SUGGESTION_COUNT);
	}

	return { listSuggestions, listIngredients };
}
