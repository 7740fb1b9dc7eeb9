import { createHash, randomBytes } from 'node:crypto';
import { SESSION_IDLE_TIMEOUT_DAYS } from '@curvalis/domain/security/sessionTimeout';
import { subDays } from 'date-fns';
import { prepareStatement } from '../database/prepareStatement.js';
import { USER_COLUMNS } from '../users/userQueries.js';

const TOKEN_BYTE_COUNT = 32;
// A lost device may stay offline for months, and erases its records only if its session is found.
const REVOKED_SESSION_RETENTION_DAYS = 365;

/** A session whose last use is not after the returned time has expired. */
export function getIdleCutoff(now) {
	return subDays(now, SESSION_IDLE_TIMEOUT_DAYS);
}

function hashToken(token) {
	return createHash('sha256').update(token).digest();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database, { userId, deviceName, now }) {
	const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
	await database.query(
		`INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_used_at)
		VALUES ($1, $2, $3, $4, $4)`,
		[userId, hashToken(token), deviceName, now],
	);
	return token;
}

/**
 * Returns `{ session, user }`, also for a revoked or expired session, or null. `user` is null once
 * the account is deleted.
 */
export async function findSessionByToken(database, token) {
	const { rows } = await database.query(
		prepareStatement(`SELECT ${USER_COLUMNS}, sessions.id AS "sessionId", device_name AS "deviceName",
			last_used_at AS "lastUsedAt", revoked_at AS "revokedAt"
		FROM sessions LEFT JOIN users ON users.id = sessions.user_id
		WHERE token_hash = $1`),
		[hashToken(token)],
	);
	if (rows.length === 0) return null;

	const { sessionId, deviceName, lastUsedAt, revokedAt, ...user } = rows[0];
	return {
		session: { id: sessionId, deviceName, lastUsedAt, revokedAt },
		user: user.id ? user : null,
	};
}

export async function recordSessionUse(database, sessionId, now) {
	await database.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, now]);
}

export async function deleteSession(database, sessionId) {
	await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Returns the sessions of `userId` that still work, most recently used first. */
export async function listActiveSessions(database, { userId, now }) {
	const { rows } = await database.query(
		`SELECT id, device_name AS "deviceName", created_at AS "createdAt", last_used_at AS "lastUsedAt"
		FROM sessions
		WHERE user_id = $1 AND revoked_at IS NULL AND last_used_at > $2
		ORDER BY last_used_at DESC, id`,
		[userId, getIdleCutoff(now)],
	);
	return rows;
}

/** Returns whether `userId` has that session. Revoking it again changes nothing. */
export async function revokeSession(database, { userId, sessionId, now }) {
	const { rowCount } = await database.query(
		`UPDATE sessions SET revoked_at = coalesce(revoked_at, $3), device_name = NULL
		WHERE user_id = $1 AND id = $2`,
		[userId, sessionId, now],
	);
	return rowCount === 1;
}

/** Revokes every session of `userId`, apart from `exceptSessionId` if it is given. */
export async function revokeSessions(database, { userId, exceptSessionId = null, now }) {
	await database.query(
		`UPDATE sessions SET revoked_at = $3, device_name = NULL
		WHERE user_id = $1 AND id IS DISTINCT FROM $2 AND revoked_at IS NULL`,
		[userId, exceptSessionId, now],
	);
}

export async function deleteExpiredSessions(database, now) {
	await database.query(
		'DELETE FROM sessions WHERE (revoked_at IS NULL AND last_used_at <= $1) OR revoked_at <= $2',
		[getIdleCutoff(now), subDays(now, REVOKED_SESSION_RETENTION_DAYS)],
	);
}
