import { ApiError } from './ApiError.js';

/** Throws unless `isExpected`: a proxy or captive portal may answer 200 with its own page. */
export function checkResponse({ status }, isExpected, message) {
	if (!isExpected) throw new ApiError({ code: 'unexpected_response', status, message });
}
