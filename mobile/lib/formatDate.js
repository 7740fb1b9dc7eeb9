import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';
import { i18n } from '@/lib/i18n';

// Each `value` is a Date, an ISO instant or a YYYY-MM-DD string. `parseISO` reads the last as local
// midnight, whereas `new Date` reads it as UTC and shifts the day west of Greenwich.
function parseValue(value) {
	return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar date: "2027-01-08". */
export function formatIsoDate(value) {
	return format(parseValue(value), 'yyyy-MM-dd');
}

/** Returns "14 Mar 1959". */
export function formatDate(value) {
	return format(parseValue(value), 'd MMM yyyy');
}

/** Returns "6 Jan" in the year of `now`, otherwise "19 Nov 2026". */
export function formatShortDate(value, now) {
	const date = parseValue(value);
	return isSameYear(date, now) ? format(date, 'd MMM') : formatDate(date);
}

/** Returns "09:42". */
export function formatTime(value) {
	return format(parseValue(value), 'HH:mm');
}

/** Returns "8 Jan 2027, 09:42". */
export function formatFullDateTime(value) {
	return `${formatDate(value)}, ${formatTime(value)}`;
}

/** Returns "Today", "Yesterday" or the short date. */
export function formatRelativeDate(value, now) {
	const dayCount = differenceInCalendarDays(now, parseValue(value));
	if (dayCount === 0) return i18n.t('common.today');
	if (dayCount === 1) return i18n.t('common.yesterday');
	return formatShortDate(value, now);
}

/** Returns "Today, 09:42". */
export function formatDateTime(value, now) {
	return `${formatRelativeDate(value, now)}, ${formatTime(value)}`;
}
