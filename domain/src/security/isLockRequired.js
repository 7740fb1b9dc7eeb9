import { millisecondsInMinute } from 'date-fns/constants';

export const LOCK_TIMEOUT_MINUTES = 15;

function isWithinTimeout(elapsedMs) {
	return elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MINUTES * millisecondsInMinute;
}

/**
 * `lastUse` and `now` are `{ wallClockMs, uptimeMs }`; `lastUse` is null when it is unknown.
 * Both clocks must allow the app to stay open: anyone can set the wall clock, and a restart of the
 * device resets its uptime.
 */
export function isLockRequired(lastUse, now) {
	if (!lastUse) return true;
	return !(
		isWithinTimeout(now.wallClockMs - lastUse.wallClockMs) &&
		isWithinTimeout(now.uptimeMs - lastUse.uptimeMs)
	);
}
