import { useLocalSearchParams } from 'expo-router';
import { PatientRecordScreen } from '@/components/patients/PatientRecordScreen';

export default function PatientRoute() {
	const { patientId } = useLocalSearchParams();
	return <PatientRecordScreen patientId={patientId} />;
}
