import { useLocalSearchParams } from 'expo-router';
import { EvaluationFormSheet } from '@/components/evaluationForm/EvaluationFormSheet';

export default function EvaluationFormRoute() {
	const { templateId, patientId, side, consultationId, evaluationId } = useLocalSearchParams();
	return (
		<EvaluationFormSheet
			templateId={templateId}
			patientId={patientId}
			side={side}
			consultationId={consultationId}
			evaluationId={evaluationId}
		/>
	);
}
