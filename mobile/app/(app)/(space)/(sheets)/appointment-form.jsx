import { useLocalSearchParams } from 'expo-router';
import { AppointmentFormSheet } from '@/components/calendar/AppointmentFormSheet';

export default function AppointmentFormRoute() {
	const { appointmentId, patientId, date } = useLocalSearchParams();
	return (
		<AppointmentFormSheet
			key={appointmentId ?? patientId}
			appointmentId={appointmentId}
			patientId={patientId}
			date={date}
		/>
	);
}
