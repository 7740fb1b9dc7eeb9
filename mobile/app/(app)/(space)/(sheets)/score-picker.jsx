import { useLocalSearchParams } from 'expo-router';
import { ScorePickerSheet } from '@/components/scores/ScorePickerSheet';

export default function ScorePickerRoute() {
	const { patientId, consultationId } = useLocalSearchParams();
	return <ScorePickerSheet patientId={patientId} consultationId={consultationId} />;
}
