import { useLocalSearchParams } from 'expo-router';
import { PatientExportSheet } from '@/components/export/PatientExportSheet';

export default function ExportPatientRoute() {
	const { patientId } = useLocalSearchParams();
	return <PatientExportSheet patientId={patientId} />;
}
