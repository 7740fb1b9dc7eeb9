/** Keeps responses out of proxies and out of the phone's unencrypted HTTP cache. */
export function disableCaching(_request, response, next) {
	response.set('Cache-Control', 'no-store');
	next();
}
