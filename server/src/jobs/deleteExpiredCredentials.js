import { deleteExpiredSessions } from '../auth/sessionQueries.js';
import { deleteExpiredCodes } from '../auth/signInCodes.js';
import { deleteExpiredRateLimits } from '../http/createRateLimit.js';
import { deleteExpiredChallenges } from '../passkeys/passkeyChallenges.js';

/** Deletes expired sign-in codes, passkey challenges, sessions and rate-limit counts. */
export async function deleteExpiredCredentials({ pool, clock }) {
	const now = clock.now();
	await deleteExpiredCodes(pool, now);
	await deleteExpiredChallenges(pool, now);
	await deleteExpiredSessions(pool, now);
	await deleteExpiredRateLimits(pool, now);
}
