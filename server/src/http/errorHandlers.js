import { ZodError } from 'zod';
import { HttpError } from './HttpError.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

function formatIssues(issues) {
	return issues
		.slice(0, MAX_REPORTED_ISSUE_COUNT)
		.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
		.join('; ');
}

function convertToHttpError(error) {
	if (error instanceof HttpError) return error;
	if (error instanceof ZodError) {
		return new HttpError(400, 'validation_failed', formatIssues(error.issues));
	}
	// Express and its body parser set `status`. Their messages can quote the body.
	switch (error.status) {
		case 400:
			return new HttpError(400, 'validation_failed', 'The request URL or body is malformed');
		case 413:
			return new HttpError(413, 'payload_too_large', `The body exceeds ${error.limit} bytes`);
		case 415:
			return new HttpError(415, 'unsupported_media_type', 'The body encoding is not supported');
		default:
			return new HttpError(500, 'internal_error', 'The server could not handle the request');
	}
}

export function handleUnknownRoute(request) {
	throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
	if (response.headersSent) return next(error);

	const { status, code, message, headers } = convertToHttpError(error);
	// pino-http adds `response.err` to the request's log line.
	if (status >= 500) response.err = error;
	response.status(status).set(headers).json({ error: { code, message } });
}
