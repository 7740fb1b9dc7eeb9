import { useLocalSearchParams } from 'expo-router';
import { PatientRecord } from '@/components/patients/PatientRecord';

export default function PatientRoute() {
	const { patientId } = useLocalSearchParams();
	return <PatientRecord patientId={patientId} />;
}
