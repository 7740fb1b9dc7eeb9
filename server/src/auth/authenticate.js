import { millisecondsInMinute } from 'date-fns/constants';
import { HttpError } from '../http/HttpError.js';
import { findSessionByToken, getIdleCutoff, recordSessionUse } from './sessionQueries.js';

// Saves a database write on most requests.
const LAST_USE_RESOLUTION_MS = 5 * millisecondsInMinute;

function createUnauthorizedError(code, message) {
	return new HttpError(401, code, message, { headers: { 'WWW-Authenticate': 'Bearer' } });
}

/** Returns middleware that sets `request.user` and `request.session`, or throws a 401. */
export function createAuthenticate({ pool, clock }) {
	return async function authenticate(request, _response, next) {
		const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
		const match = token && (await findSessionByToken(pool, token));
		if (!match) {
			throw createUnauthorizedError('unauthenticated', 'The bearer token is missing or unknown');
		}

		const { session, user } = match;
		if (!user) {
			throw createUnauthorizedError(
				'account_deleted',
				`The user of session ${session.id} was deleted`,
			);
		}
		if (session.revokedAt) {
			throw createUnauthorizedError('session_revoked', `Session ${session.id} was revoked`);
		}

		const now = clock.now();
		if (session.lastUsedAt <= getIdleCutoff(now)) {
			throw createUnauthorizedError('unauthenticated', `Session ${session.id} has expired`);
		}
		const idleMs = now - session.lastUsedAt;
		if (idleMs >= LAST_USE_RESOLUTION_MS) await recordSessionUse(pool, session.id, now);

		request.user = user;
		request.session = session;
		next();
	};
}
