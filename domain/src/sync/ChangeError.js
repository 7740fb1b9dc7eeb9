import { sanitizeJson } from './sanitizeJson.js';

const MAX_MESSAGE_LENGTH = 300;

/** The reason why one change is rejected. `message` names fields and ids, never their values. */
export class ChangeError extends Error {
	constructor(code, message) {
		super(message);
		this.name = 'ChangeError';
		this.code = code;
	}
}

/** Returns the `rejected` result for a ChangeError, and rethrows any other error. */
export function buildRejection(changeId, error) {
	if (!(error instanceof ChangeError)) throw error;
	// The message is stored, and may quote an object key from the request.
	const message = sanitizeJson(error.message.slice(0, MAX_MESSAGE_LENGTH));
	return { changeId, status: 'rejected', error: { code: error.code, message } };
}
