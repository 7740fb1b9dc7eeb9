import { useLocalSearchParams } from 'expo-router';
import { ReportScreen } from '@/components/reports/ReportScreen';

export default function ReportRoute() {
	const { patientId, consultationId, evaluationId } = useLocalSearchParams();
	return (
		<ReportScreen
			key={`${patientId}/${consultationId}/${evaluationId}`}
			patientId={patientId}
			consultationId={consultationId}
			evaluationId={evaluationId}
		/>
	);
}
