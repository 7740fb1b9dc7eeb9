import { ApiError } from './ApiError.js';

// A native download does not return the body of an error response.
const CODES_BY_STATUS = {
	401: 'unauthenticated',
	403: 'forbidden',
	404: 'not_found',
	429: 'rate_limited',
};

function convertError({ status = null, message }, signal) {
	if (signal?.aborted) return new ApiError({ code: 'canceled', message });
	const code = status ? (CODES_BY_STATUS[status] ?? 'unexpected_response') : 'export_incomplete';
	return new ApiError({ code, status, message });
}

/**
 * Downloads `path` to a temporary file, never to memory, and returns its URI. `options` are
 * `fileName` and the optional `signal` and `onProgress(receivedBytes)`. A proxy can end a broken
 * response as if it were whole, so a file that lacks the optional `trailer` is refused too.
 */
export async function downloadExport(api, services, { path, params, trailer, ...options }) {
	const { downloader, temporaryFiles } = services;
	const url = api.getUri({ url: path, params });
	const headers = { Authorization: api.defaults.headers.Authorization };
	const uri = await downloader.downloadFile({ url, headers, ...options }).catch((error) => {
		throw convertError(error, options.signal);
	});
	if (!trailer) return uri;

	const lastBytes = await temporaryFiles.readFileEnd(uri, trailer.byteCount);
	if (String.fromCharCode(...lastBytes).startsWith(trailer.signature)) return uri;
	await temporaryFiles.deleteFile(uri);
	throw new ApiError({ code: 'export_incomplete', message: `Response of ${path} has no trailer` });
}
