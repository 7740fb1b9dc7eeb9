import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MissingPatient } from '@/components/patients/MissingPatient';
import { ScoreCatalogue } from '@/components/scores/ScoreCatalogue';
import { Sheet } from '@/components/ui/Sheet';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { useScoreSearch } from '@/hooks/scores/useScoreSearch';

export function ScorePickerSheet({ patientId, consultationId }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const search = useScoreSearch();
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
					search={search}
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
