export const RESTORE_PERIOD_DAYS = 30;
const RESTORE_PERIOD_MS = RESTORE_PERIOD_DAYS * 24 * 60 * 60 * 1000;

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
