import { addMinutes, subMinutes } from 'date-fns';
import { MAX_DURATION_MINUTES } from '../schemas/appointment.js';
import { compareKeys } from '../text/compareKeys.js';
import { getDateInterval } from './localTime.js';

export function getAppointmentEnd({ start, durationMin }) {
	return addMinutes(start, durationMin).toISOString();
}

function compareAppointments(first, second) {
	return compareKeys(first.start, second.start) || compareKeys(first.id, second.id);
}

/** Returns the appointments that intersect the instants `start` to `end` (exclusive), in order. */
export function listAppointmentsInInterval(appointments, { start, end }) {
	// Bounding the start first avoids parsing a date for each of the space's appointments.
	const earliestStart = subMinutes(start, MAX_DURATION_MINUTES).toISOString();
	return appointments
		.filter((appointment) => appointment.start > earliestStart && appointment.start < end)
		.filter((appointment) => appointment.start >= start || getAppointmentEnd(appointment) > start)
		.sort(compareAppointments);
}

/** Maps each of the consecutive `dates` to its appointments. One that spans midnight is in both. */
export function groupAppointmentsByDate(appointments, dates) {
	const candidates = listAppointmentsInInterval(
		appointments,
		getDateInterval(dates[0], dates.at(-1)),
	);
	return Object.fromEntries(
		dates.map((date) => [date, listAppointmentsInInterval(candidates, getDateInterval(date))]),
	);
}

/** Returns `upcoming` (not ended at `currentTime`, earliest first) and `past` (latest first). */
export function partitionAppointments(appointments, currentTime) {
	const sortedAppointments = [...appointments].sort(compareAppointments);
	const hasEnded = (appointment) => getAppointmentEnd(appointment) <= currentTime;
	return {
		upcoming: sortedAppointments.filter((appointment) => !hasEnded(appointment)),
		past: sortedAppointments.filter(hasEnded).reverse(),
	};
}
