// A `date` is YYYY-MM-DD and a `time` is HH:mm, both in the device's time zone. An instant is a UTC
// ISO string, so instants compare correctly as strings.
import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';

export const DAYS_PER_WEEK = 7;

/**
 * Returns the instant of `time` on `date`, or null if a daylight saving transition skips that time.
 * A time that occurs twice resolves to its first occurrence.
 */
export function getInstant(date, time) {
	const localDateTime = `${date}T${time}`;
	const instant = parseISO(localDateTime);
	return format(instant, "yyyy-MM-dd'T'HH:mm") === localDateTime ? instant.toISOString() : null;
}

export function shiftDate(date, dayCount) {
	return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function listDates(firstDate, dayCount) {
	return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date) {
	return listDates(format(startOfISOWeek(parseISO(date)), 'yyyy-MM-dd'), DAYS_PER_WEEK);
}

/** Returns the instants `{ start, end }` that span `firstDate` to `lastDate`. `end` is exclusive. */
export function getDateInterval(firstDate, lastDate = firstDate) {
	return {
		start: parseISO(firstDate).toISOString(),
		end: parseISO(shiftDate(lastDate, 1)).toISOString(),
	};
}
