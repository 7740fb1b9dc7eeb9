import { useLocalSearchParams } from 'expo-router';
import { EvaluationScreen } from '@/components/evaluationResult/EvaluationScreen';

export default function EvaluationRoute() {
	const { evaluationId } = useLocalSearchParams();
	return <EvaluationScreen evaluationId={evaluationId} />;
}
