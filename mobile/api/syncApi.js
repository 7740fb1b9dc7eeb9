import { ApiError } from './ApiError.js';
import { REQUEST_TIMEOUT_MS } from './createApi.js';

/** Returns the body of `response`. A proxy or captive portal may answer 200 with its own page. */
function readBody({ data, status }, arrayField) {
	if (!Array.isArray(data?.[arrayField])) {
		const message = `Response body has no ${arrayField} array`;
		throw new ApiError({ code: 'unexpected_response', status, message });
	}
	return data;
}

/** Returns `{ results, lostVersions? }`, with one `{ changeId, status, record?, error? }` a change. */
export async function pushChanges(api, changes) {
	return readBody(await api.post('/sync/push', { changes }), 'results');
}

/**
 * Returns `{ spaces, records, cursor, hasMore, lostVersions? }`.
 * An empty pull waits up to `timeoutSeconds`.
 */
export async function fetchPage(api, { cursor, timeoutSeconds, signal }) {
	const response = await api.get('/sync', {
		params: { since: cursor, timeoutSeconds },
		timeout: REQUEST_TIMEOUT_MS + (timeoutSeconds ?? 0) * 1000,
		signal,
	});
	return readBody(response, 'spaces');
}
