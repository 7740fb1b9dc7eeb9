import { checkResponse } from './checkResponse.js';

const BASE_TIMEOUT_MS = 60_000;
const MIN_BYTES_PER_MS = 20;

function getTransferTimeoutMs(sizeBytes) {
	return BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_MS);
}

/** An error's body arrives as bytes too. One that is not JSON is reported by its status alone. */
function parseErrorBytes(data, _headers, status) {
	if (status < 400) return data;
	try {
		return JSON.parse(new TextDecoder().decode(new Uint8Array(data)));
	} catch {
		return null;
	}
}

/** Returns `{ attachment, uploadUrl }`. */
export async function announceAttachment(api, metadata, { signal }) {
	const response = await api.post('/attachments', metadata, { signal });
	checkResponse(response, response.data?.uploadUrl, 'Response body has no uploadUrl');
	return response.data;
}

/** `options` are axios's `adapter`, `signal` and `onUploadProgress`. */
export async function uploadBytes(api, { uploadUrl, mime, bytes }, options) {
	// Only the path is used, so that the token never goes to another host.
	const response = await api.put(new URL(uploadUrl).pathname, new Uint8Array(bytes).buffer, {
		headers: { 'Content-Type': mime },
		timeout: getTransferTimeoutMs(bytes.length),
		...options,
	});
	checkResponse(response, response.data?.attachment, 'Response body has no attachment');
}

/** `options` are axios's `adapter` and `signal`. */
export async function downloadBytes(api, { id, spaceId, sizeBytes }, options) {
	const response = await api.get(`/attachments/${id}`, {
		params: { spaceId },
		responseType: 'arraybuffer',
		transformResponse: parseErrorBytes,
		timeout: getTransferTimeoutMs(sizeBytes),
		...options,
	});
	const bytes = new Uint8Array(response.data);
	const message = `Response has ${bytes.length} bytes, not sizeBytes ${sizeBytes}`;
	checkResponse(response, bytes.length === sizeBytes, message);
	return bytes;
}
