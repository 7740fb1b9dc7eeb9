import { isSameDay, min, parseISO, set } from 'date-fns';

/**
 * Returns the instant to store for an evaluation on the local `day` ('YYYY-MM-DD'): that day at
 * the time of `originalDate` (a correction) or of `now`, and never later than `now`.
 */
export function getEvaluationDate({ day, now, originalDate = now }) {
	const dayStart = parseISO(day);
	if (isSameDay(dayStart, originalDate)) return new Date(originalDate).toISOString();
	const movedDate = set(originalDate, {
		year: dayStart.getFullYear(),
		month: dayStart.getMonth(),
		date: dayStart.getDate(),
	});
	return min([movedDate, now]).toISOString();
}
