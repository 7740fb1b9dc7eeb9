import { getAppointmentEnd } from '@curvalis/domain/calendar/selectAppointments';
import { format, isSameYear, parseISO } from 'date-fns';
import { formatShortDate, formatTime } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

// Each `value` is an ISO instant or a YYYY-MM-DD string, and `currentDate` is the latter.

/** Returns "January" in the current year, otherwise "Jan 2028". */
export function formatMonth(value, currentDate) {
	const date = parseISO(value);
	return format(date, isSameYear(date, parseISO(currentDate)) ? 'MMMM' : 'MMM yyyy');
}

/** Returns "Friday 8 Jan", with the year unless it is the current one. */
export function formatWeekdayDate(value, currentDate) {
	return `${format(parseISO(value), 'EEEE')} ${formatShortDate(value, parseISO(currentDate))}`;
}

/** Returns "09:15–10:00". */
export function formatTimeRange(appointment) {
	return `${formatTime(appointment.start)}–${formatTime(getAppointmentEnd(appointment))}`;
}

/** Returns "45 min", "2 h" or "1 h 30". */
export function formatDuration(durationMin) {
	const hours = Math.floor(durationMin / 60);
	const minutes = durationMin % 60;
	if (hours === 0) return i18n.t('calendar.duration.minutes', { minutes });
	if (minutes === 0) return i18n.t('calendar.duration.hours', { hours });
	return i18n.t('calendar.duration.both', { hours, minutes: String(minutes).padStart(2, '0') });
}
