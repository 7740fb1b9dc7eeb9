import { checkResponse } from './checkResponse.js';
import { REQUEST_TIMEOUT_MS } from './createApi.js';

function readBody(response, arrayField) {
	const hasArray = Array.isArray(response.data?.[arrayField]);
	checkResponse(response, hasArray, `Response body has no ${arrayField} array`);
	return response.data;
}

/**
 * Returns `{ results, lostVersions? }`, with one `{ changeId, status, record?, error? }` a change.
 */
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
