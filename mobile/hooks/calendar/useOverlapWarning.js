import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { usePractitionerName } from '@/hooks/calendar/usePractitionerName';
import { useRecordTable } from '@/hooks/records/useRecordTable';
import { formatTimeRange } from '@/lib/calendar/formatAppointment';
import { formatPatientName } from '@/lib/patients/formatPatient';

const MAX_LISTED_COUNT = 3;

/** Returns the `{ title, message }` of a warning about the appointments `overlaps`, or null. */
export function useOverlapWarning(overlaps) {
	const { t } = useTranslation();
	const getPractitionerName = usePractitionerName();
	const listedOverlaps = overlaps.slice(0, MAX_LISTED_COUNT);
	const patients = useRecordTable(
		'patient',
		useShallow((table) => listedOverlaps.map(({ patientId }) => table.getRecord(patientId))),
	);
	if (overlaps.length === 0) return null;

	const lines = listedOverlaps.map((appointment, index) =>
		[
			formatTimeRange(appointment),
			formatPatientName(patients[index]),
			getPractitionerName(appointment),
		].join(' · '),
	);
	const unlistedCount = overlaps.length - listedOverlaps.length;
	if (unlistedCount > 0) lines.push(t('calendar.overlap.more', { count: unlistedCount }));
	return {
		title: t('calendar.overlap.title', { count: overlaps.length }),
		message: lines.join('\n'),
	};
}
