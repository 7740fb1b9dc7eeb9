import { getAppointmentEnd, listAppointmentsInInterval } from './selectAppointments.js';

// Appointments without a practitioner count as one schedule.
function haveCommonParticipant(first, second) {
	return first.practitionerId === second.practitionerId || first.patientId === second.patientId;
}

/** Returns the other appointments of `candidate`'s practitioner or patient that intersect it. */
export function findOverlaps(appointments, candidate) {
	const interval = { start: candidate.start, end: getAppointmentEnd(candidate) };
	return listAppointmentsInInterval(appointments, interval).filter(
		(appointment) =>
			appointment.id !== candidate.id && haveCommonParticipant(appointment, candidate),
	);
}

/** Returns the ids of those `sortedAppointments` for which `findOverlaps` finds any. */
export function getOverlappingIds(sortedAppointments) {
	const overlappingIds = new Set();
	let activeAppointments = [];
	for (const appointment of sortedAppointments) {
		activeAppointments = activeAppointments.filter(({ end }) => end > appointment.start);
		for (const activeAppointment of activeAppointments) {
			if (haveCommonParticipant(activeAppointment, appointment)) {
				overlappingIds.add(activeAppointment.id).add(appointment.id);
			}
		}
		activeAppointments.push({ ...appointment, end: getAppointmentEnd(appointment) });
	}
	return overlappingIds;
}
