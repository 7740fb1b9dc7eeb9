import { addMilliseconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

export const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
export async function insertChallenge(database, { challenge, userId, now }) {
	await database.query(
		'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)',
		[challenge, userId, addMilliseconds(now, CHALLENGE_LIFETIME_MS)],
	);
}

/**
 * Deletes `challenge`, and returns whether it was valid for `userId`. This is what stops a replay,
 * because the signature counter of a synced passkey is always 0.
 */
export async function consumeChallenge(database, { challenge, userId, now }) {
	const { rowCount } = await database.query(
		`DELETE FROM passkey_challenges
		WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3`,
		[challenge, userId, now],
	);
	return rowCount === 1;
}

export async function deleteExpiredChallenges(database, now) {
	await database.query('DELETE FROM passkey_challenges WHERE expires_at <= $1', [now]);
}
