import { useLocalSearchParams } from 'expo-router';
import { TreatmentSheet } from '@/components/treatments/TreatmentSheet';

export default function TreatmentFormRoute() {
	const { patientId, treatmentId } = useLocalSearchParams();
	return <TreatmentSheet patientId={patientId} treatmentId={treatmentId} />;
}
