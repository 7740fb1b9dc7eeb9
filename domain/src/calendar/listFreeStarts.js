import { eachMinuteOfInterval, parseISO } from 'date-fns';
import { findOverlaps } from './overlaps.js';
import { getAppointmentEnd, listAppointmentsInInterval } from './selectAppointments.js';

const OPENING_TIME = '08:00';
const CLOSING_TIME = '19:00';
const STEP_MINUTES = 30;

/**
 * Returns the instants on `date`, within opening hours and from `currentTime` on, at which
 * `candidate` could start without an overlap: each half hour, and the end of each appointment of
 * its practitioner.
 */
export function listFreeStarts(appointments, candidate, { date, currentTime }) {
	const openingHours = {
		start: parseISO(`${date}T${OPENING_TIME}`).toISOString(),
		end: parseISO(`${date}T${CLOSING_TIME}`).toISOString(),
	};
	const bookedAppointments = listAppointmentsInInterval(appointments, openingHours);
	const regularStarts = eachMinuteOfInterval(openingHours, { step: STEP_MINUTES }).map((start) =>
		start.toISOString(),
	);
	const adjacentStarts = bookedAppointments
		.filter(({ practitionerId }) => practitionerId === candidate.practitionerId)
		.map(getAppointmentEnd);

	function isFree(start) {
		const appointment = { ...candidate, start };
		return (
			start >= currentTime &&
			getAppointmentEnd(appointment) <= openingHours.end &&
			findOverlaps(bookedAppointments, appointment).length === 0
		);
	}

	return [...new Set([...regularStarts, ...adjacentStarts])].filter(isFree).sort();
}
