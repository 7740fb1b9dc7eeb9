import { listFreeStarts } from '@curvalis/domain/calendar/listFreeStarts';
import { shiftDate } from '@curvalis/domain/calendar/localTime';
import { findOverlaps } from '@curvalis/domain/calendar/overlaps';
import { useWatch } from 'react-hook-form';
import { useAppointments } from '@/hooks/calendar/useAppointments';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { durationTextSchema } from '@/lib/calendar/appointmentForm';
import { formatTime } from '@/lib/formatDate';

/**
 * Returns, for the current values of the appointment form, the `overlaps` and the `freeTimes`
 * (HH:mm) of that day. `freeTimes` is null while the duration is invalid.
 */
export function useAvailability({ control, schema, patientId, appointmentId }) {
	const currentTime = useCurrentTime();
	const [date, time, durationText, practitionerId] = useWatch({
		control,
		name: ['date', 'time', 'durationMin', 'practitionerId'],
	});
	const appointments = useAppointments(date, shiftDate(date, 1));
	const durationMin = durationTextSchema.safeParse(durationText).data;
	const start = schema.safeParse({ date, time, durationMin: durationText }).data?.start;
	const candidate = { id: appointmentId, patientId, practitionerId, start, durationMin };

	return {
		overlaps: start ? findOverlaps(appointments, candidate) : [],
		freeTimes: durationMin
			? listFreeStarts(appointments, candidate, { date, currentTime }).map(formatTime)
			: null,
	};
}
