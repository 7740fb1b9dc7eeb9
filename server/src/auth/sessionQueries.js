import { createHash, randomBytes } from 'node:crypto';
import { USER_COLUMNS } from '../users/userQueries.js';

const TOKEN_BYTE_COUNT = 32;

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

/** Returns `{ session, user }`, also for a revoked or expired session, or null. */
export async function findSessionByToken(database, token) {
	const { rows } = await database.query(
		`SELECT ${USER_COLUMNS}, sessions.id AS "sessionId", device_name AS "deviceName",
			last_used_at AS "lastUsedAt", revoked_at AS "revokedAt"
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE token_hash = $1`,
		[hashToken(token)],
	);
	if (rows.length === 0) return null;

	const { sessionId, deviceName, lastUsedAt, revokedAt, ...user } = rows[0];
	return { session: { id: sessionId, deviceName, lastUsedAt, revokedAt }, user };
}

export async function recordSessionUse(database, sessionId, now) {
	await database.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, now]);
}

export async function deleteSession(database, sessionId) {
	await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}
