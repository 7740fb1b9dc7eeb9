import { usePractitionerName } from '@/hooks/calendar/usePractitionerName';
import { useSession } from '@/hooks/account/useSession';

// More than one line of a card can show, and short enough to lay out quickly.
const MAX_PREVIEW_LENGTH = 200;

/**
 * Returns the lines under an appointment's title: its note, and its practitioner unless that is the
 * user.
 */
export function useAppointmentDetails(appointment) {
	const { user } = useSession();
	const getPractitionerName = usePractitionerName();
	return [
		appointment.note.trim().slice(0, MAX_PREVIEW_LENGTH),
		appointment.practitionerId !== user?.id && getPractitionerName(appointment),
	].filter(Boolean);
}
