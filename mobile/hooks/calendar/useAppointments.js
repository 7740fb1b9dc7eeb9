import { getDateInterval } from '@curvalis/domain/calendar/localTime';
import { listAppointmentsInInterval } from '@curvalis/domain/calendar/selectAppointments';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRecordTable } from '@/hooks/records/useRecordTable';
import { useSpaceRecords } from '@/hooks/records/useSpaceRecords';

/** Returns the space's appointments from `firstDate` to `lastDate` (YYYY-MM-DD), in order. */
export function useAppointments(firstDate, lastDate) {
	const spaceAppointments = useSpaceRecords('appointment');
	const appointments = useMemo(
		() => listAppointmentsInInterval(spaceAppointments, getDateInterval(firstDate, lastDate)),
		[spaceAppointments, firstDate, lastDate],
	);

	// A deleted patient's appointments stay in the store until the deletion has synced.
	return useRecordTable(
		'patient',
		useShallow((table) => appointments.filter(({ patientId }) => table.getRecord(patientId))),
	);
}
