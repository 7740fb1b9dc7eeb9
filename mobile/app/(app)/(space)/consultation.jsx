import { useLocalSearchParams } from 'expo-router';
import { ConsultationScreen } from '@/components/consultations/ConsultationScreen';

export default function ConsultationRoute() {
	const { patientId, consultationId, appointmentId, mode } = useLocalSearchParams();
	return (
		<ConsultationScreen
			key={`${patientId}/${consultationId}`}
			patientId={patientId}
			consultationId={consultationId}
			appointmentId={appointmentId}
			opensEditor={mode === 'edit'}
		/>
	);
}
