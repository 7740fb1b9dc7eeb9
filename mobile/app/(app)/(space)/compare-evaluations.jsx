import { useLocalSearchParams } from 'expo-router';
import { ComparisonScreen } from '@/components/comparison/ComparisonScreen';

export default function CompareEvaluationsRoute() {
	const { evaluationId } = useLocalSearchParams();
	return <ComparisonScreen key={evaluationId} evaluationId={evaluationId} />;
}
