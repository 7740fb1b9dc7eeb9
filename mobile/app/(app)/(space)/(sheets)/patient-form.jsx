import { useLocalSearchParams } from 'expo-router';
import { PatientFormSheet } from '@/components/patients/PatientFormSheet';

export default function PatientFormRoute() {
	const { patientId } = useLocalSearchParams();
	return <PatientFormSheet patientId={patientId} />;
}
