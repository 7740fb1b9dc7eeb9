import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { ScoreCatalogue } from '@/components/scores/ScoreCatalogue';
import { Sheet } from '@/components/ui/Sheet';
import { usePatientLabel } from '@/hooks/usePatientLabel';

export function ScorePickerSheet({ patientId, consultationId }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const patientLabel = usePatientLabel(patientId);

	function openEvaluationForm(template) {
		router.replace({
			pathname: '/evaluation-form',
			params: { patientId, templateId: template.id, ...(consultationId && { consultationId }) },
		});
	}

	return (
		<Sheet title={t('scores.pickerTitle')} subtitle={patientLabel}>
			{patientLabel ? (
				<ScoreCatalogue
					patientId={patientId}
					bottomInset={insets.bottom}
					onSelect={openEvaluationForm}
				/>
			) : (
				<MissingPatient />
			)}
		</Sheet>
	);
}
