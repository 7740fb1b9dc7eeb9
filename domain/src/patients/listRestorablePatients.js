import { millisecondsInDay } from 'date-fns/constants';
import { RESTORE_PERIOD_DAYS } from '../sync/patientRestore.js';

function countRemainingDays(deletedAt, currentTime) {
	// The server's clock, which sets deletedAt, may be ahead of the device's.
	const elapsedMs = Math.max(0, Date.parse(currentTime) - Date.parse(deletedAt));
	return RESTORE_PERIOD_DAYS - Math.floor(elapsedMs / millisecondsInDay);
}

/**
 * Returns `{ patient, remainingDayCount }` for each of `deletedPatients` that can be restored at the
 * ISO instant `currentTime`, latest deletion first. A part of a day counts as one.
 */
export function listRestorablePatients(deletedPatients, currentTime) {
	return deletedPatients
		.map((patient) => ({
			patient,
			remainingDayCount: countRemainingDays(patient.deletedAt, currentTime),
		}))
		.filter(({ remainingDayCount }) => remainingDayCount > 0)
		.sort(
			(first, second) => Date.parse(second.patient.deletedAt) - Date.parse(first.patient.deletedAt),
		);
}
