import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { LinkedRecordsSection } from '@/components/consultations/LinkedRecordsSection';
import { ENTRY_SUMMARIES } from '@/components/timeline/EntrySummaries';
import { Icon } from '@/components/ui/Icon';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';
import { openEvaluation } from '@/lib/evaluations/evaluationNavigation';

const EvaluationSummary = ENTRY_SUMMARIES.evaluation;

function EvaluationRow({ evaluation }) {
	return (
		<Pressable
			role="button"
			onPress={() => openEvaluation(evaluation.id)}
			className="min-h-12 flex-row items-center gap-2 px-3.5 py-3 active:bg-border"
		>
			<View className="flex-1 gap-1">
				<EvaluationSummary record={evaluation} />
			</View>
			<Icon name="chevron-forward" size={16} />
		</Pressable>
	);
}

/** The evaluations linked to a consultation. A deleted one keeps its id there, and is left out. */
export function ConsultationScores({ patientId, evaluationIds = [], onRunScore }) {
	const { t } = useTranslation();
	const patientEvaluations = usePatientRecords('evaluation', patientId);
	const evaluations = evaluationIds
		.map((evaluationId) => patientEvaluations.find(({ id }) => id === evaluationId))
		.filter(Boolean);
	return (
		<LinkedRecordsSection
			entity="evaluation"
			linkedCount={evaluationIds.length}
			rows={evaluations.map((evaluation) => (
				<EvaluationRow key={evaluation.id} evaluation={evaluation} />
			))}
			title={t('consultations.scores.title')}
			emptyText={t('consultations.scores.none')}
			addLabel={t('patients.record.actions.runScore')}
			onAdd={onRunScore}
		/>
	);
}
