import { pinoHttp } from 'pino-http';
import { serializeError } from '../createLogger.js';

/** Logs one line per request. Headers, query strings and bodies are never logged. */
export function createRequestLogger(logger) {
	return pinoHttp({
		logger,
		wrapSerializers: false,
		serializers: {
			req: (request) => ({ id: request.id, method: request.method, path: request.path }),
			res: (response) => ({ status: response.statusCode, userId: response.req.user?.id }),
			err: serializeError,
		},
		customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
	});
}
