/**
 * A failed request. `code` is the server's error code, or `network_error`, `timeout`, `canceled`
 * or `unexpected_response`. `status` is the HTTP status, or null when there was no response.
 */
export class ApiError extends Error {
	constructor({ code, status = null, message, retryAfterSeconds = null }) {
		super(message);
		this.name = 'ApiError';
		this.code = code;
		this.status = status;
		this.retryAfterSeconds = retryAfterSeconds;
	}
}
