import { millisecondsInDay } from 'date-fns/constants';

export const RESTORE_PERIOD_DAYS = 30;
const RESTORE_PERIOD_MS = RESTORE_PERIOD_DAYS * millisecondsInDay;

/** A restore is a patient update whose whole payload is `{ deletedAt: null }`. */
export function isPatientRestore({ entity, op, payload }) {
	return (
		entity === 'patient' &&
		op === 'update' &&
		payload.deletedAt === null &&
		Object.keys(payload).length === 1
	);
}

/** `deletedAt` and `currentTime` are ISO instants. */
export function isWithinRestorePeriod(deletedAt, currentTime) {
	return Date.parse(currentTime) - Date.parse(deletedAt) <= RESTORE_PERIOD_MS;
}

/** Returns the ISO instant before which a deleted patient or space is due for erasure. */
export function getErasureCutoff(currentTime) {
	return new Date(Date.parse(currentTime) - RESTORE_PERIOD_MS).toISOString();
}
