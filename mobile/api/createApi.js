import axios from 'axios';

import { ApiError } from './ApiError.js';

export const REQUEST_TIMEOUT_MS = 15_000;

const CODES_BY_AXIOS_CODE = { ETIMEDOUT: 'timeout', ERR_CANCELED: 'canceled' };

// The axios error is not kept as `cause`: it holds the token and the request body.
function convertError({ response, code, message }) {
	if (!response) {
		return new ApiError({ code: CODES_BY_AXIOS_CODE[code] ?? 'network_error', message });
	}
	const serverError = response.data?.error;
	return new ApiError({
		code: serverError?.code ?? 'unexpected_response',
		status: response.status,
		message: serverError?.message ?? message,
		retryAfterSeconds: Number(response.headers['retry-after']) || null,
	});
}

/**
 * Returns an axios instance that sends `token`, if any, and rejects with ApiError.
 * `onError(error, path)` runs before each rejection. `httpAdapter` defaults to axios's own.
 */
export function createApi({ apiUrl, httpAdapter, token, onError }) {
	const api = axios.create({
		baseURL: apiUrl,
		adapter: httpAdapter,
		headers: token ? { Authorization: `Bearer ${token}` } : {},
		timeout: REQUEST_TIMEOUT_MS,
		transitional: { clarifyTimeoutError: true },
	});
	api.interceptors.response.use(undefined, async (axiosError) => {
		const error = convertError(axiosError);
		await onError?.(error, axiosError.config?.url);
		throw error;
	});
	return api;
}
