import { useLocalSearchParams } from 'expo-router';
import { EvaluationFormSheet } from '@/components/evaluationForm/EvaluationFormSheet';

export default function EvaluationFormRoute() {
	const { version, ...params } = useLocalSearchParams();
	return <EvaluationFormSheet {...params} templateVersion={version && Number(version)} />;
}
