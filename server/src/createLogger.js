import pg from 'pg';
import pino from 'pino';

/** PostgreSQL quotes row values in `message` and `detail`, so only its identifiers are logged. */
export function serializeError(error) {
	if (error instanceof pg.DatabaseError) {
		const { code, routine, table, column, constraint } = error;
		const stack = error.stack.replace(error.message, `SQLSTATE ${code}`);
		return { type: 'DatabaseError', code, routine, table, column, constraint, stack };
	}
	return {
		type: error.name,
		code: error.code,
		stack: error.stack,
		cause: error.cause && serializeError(error.cause),
	};
}

/** Writes JSON lines to the `destination` stream, or to standard output. */
export function createLogger({ level = 'info', destination } = {}) {
	return pino({ level, serializers: { err: serializeError } }, destination);
}
