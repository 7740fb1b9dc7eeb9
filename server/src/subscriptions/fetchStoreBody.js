// A confirmation takes up to three requests, and the app waits 15 seconds for it.
const TIMEOUT_MS = 4500;

/** Returns the JSON body, or null when there is none or the status is one of `missingStatuses`. */
export async function fetchStoreBody(url, { missingStatuses = [], ...options }) {
	const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
	const text = await response.text();
	if (missingStatuses.includes(response.status)) return null;
	// The path holds the purchase token, so the message names only the host.
	if (!response.ok) throw new Error(`${url.host} responded with status ${response.status}`);
	return text ? JSON.parse(text) : null;
}
