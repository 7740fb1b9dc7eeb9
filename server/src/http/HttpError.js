/** An error that is sent as `{ error: { code, message } }`, with optional response `headers`. */
export class HttpError extends Error {
	constructor(status, code, message, { headers = {}, cause } = {}) {
		super(message, { cause });
		this.name = 'HttpError';
		this.status = status;
		this.code = code;
		this.headers = headers;
	}
}
