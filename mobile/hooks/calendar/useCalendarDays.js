import { listDates, shiftDate } from '@curvalis/domain/calendar/localTime';
import { getOverlappingIds } from '@curvalis/domain/calendar/overlaps';
import { groupAppointmentsByDate } from '@curvalis/domain/calendar/selectAppointments';
import { useMemo } from 'react';
import { useAppointments } from '@/hooks/calendar/useAppointments';

/**
 * Returns `appointmentsByDate` for `dayCount` days from `firstDate`, limited to `practitionerId`
 * if given. `overlappingIds` ignores that limit, because a patient may be booked with a colleague.
 */
export function useCalendarDays({ firstDate, dayCount, practitionerId }) {
	const appointments = useAppointments(firstDate, shiftDate(firstDate, dayCount - 1));

	return useMemo(() => {
		const visibleAppointments = practitionerId
			? appointments.filter((appointment) => appointment.practitionerId === practitionerId)
			: appointments;
		const dates = listDates(firstDate, dayCount);
		return {
			appointmentsByDate: groupAppointmentsByDate(visibleAppointments, dates),
			overlappingIds: getOverlappingIds(appointments),
		};
	}, [appointments, firstDate, dayCount, practitionerId]);
}
