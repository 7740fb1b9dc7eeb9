import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@curvalis/domain/schemas/user';
import { addMinutes } from 'date-fns';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** Keyed, because a plain hash of six digits is reversed by trying all of them. */
function hashCode({ email, code, authSecret }) {
	return createHmac('sha256', authSecret).update(`${email}:${code}`).digest();
}

/** Returns a new one-time code for `email`. Its previous code stops working. */
export async function issueCode(database, { email, authSecret, now }) {
	const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
	await database.query(
		`INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		[email, hashCode({ email, code, authSecret }), addMinutes(now, CODE_LIFETIME_MINUTES)],
	);
	return code;
}

/**
 * Returns whether `code` is valid for `email`, and deletes it if so. The attempt is counted before
 * the comparison, so that concurrent requests cannot exceed `MAX_ATTEMPTS_PER_CODE`.
 */
export async function consumeCode(database, { email, code, authSecret, now }) {
	const attempt = await database.query(
		`UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND expires_at > $2 AND attempt_count < $3`,
		[email, now, MAX_ATTEMPTS_PER_CODE],
	);
	if (attempt.rowCount === 0) return false;

	const deletion = await database.query(
		'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
		[email, hashCode({ email, code, authSecret })],
	);
	return deletion.rowCount === 1;
}

export async function deleteExpiredCodes(database, now) {
	await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
