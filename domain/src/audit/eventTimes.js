import { millisecondsInMinute } from 'date-fns/constants';

export const OPENING_INTERVAL_MINUTES = 30;
const MAX_NORMAL_DELAY_MINUTES = 5;

/**
 * Returns whether showing a patient at `now` is an event of its own. `lastRecordedAt` is the Date
 * of the patient's last one, or undefined. A clock that was set back must not suppress it.
 */
export function isNewOpening(lastRecordedAt, now) {
	if (!lastRecordedAt || now < lastRecordedAt) return true;
	return now - lastRecordedAt >= OPENING_INTERVAL_MINUTES * millisecondsInMinute;
}

/** Returns whether the device was offline, or its clock slow. Both parameters are ISO instants. */
export function isReceivedLate(deviceTime, receivedAt) {
	const delayMs = Date.parse(receivedAt) - Date.parse(deviceTime);
	return delayMs > MAX_NORMAL_DELAY_MINUTES * millisecondsInMinute;
}
