import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { NotSharedSection } from '@/components/patients/NotSharedSection';
import { ENTRY_SUMMARIES } from '@/components/timeline/EntrySummaries';
import { GroupedCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePatientRecords } from '@/hooks/usePatientRecords';
import { usePermissions } from '@/hooks/usePermissions';
import { openEvaluation } from '@/lib/evaluationNavigation';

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
	const { canView, canEdit } = usePermissions();
	const isLoaded = useIsLoaded('evaluation');
	const patientEvaluations = usePatientRecords('evaluation', patientId);
	const title = t('consultations.scores.title');
	if (!canView('evaluations')) return <NotSharedSection title={title} />;

	const canRunScore = canEdit('evaluations') && canEdit('consultations');
	const evaluations = evaluationIds
		.map((evaluationId) => patientEvaluations.find(({ id }) => id === evaluationId))
		.filter(Boolean);
	if (!isLoaded && evaluations.length < evaluationIds.length) {
		return (
			<Section title={title}>
				<SkeletonList rowCount={1} />
			</Section>
		);
	}

	return (
		<Section title={title}>
			<GroupedCard>
				{evaluations.map((evaluation) => (
					<EvaluationRow key={evaluation.id} evaluation={evaluation} />
				))}
				{canRunScore ? (
					<ListRow
						tone="tint"
						icon="add-circle-outline"
						title={t('patients.record.actions.runScore')}
						onPress={() => onRunScore()}
					/>
				) : null}
				{!canRunScore && evaluations.length === 0 ? (
					<Text className="p-3.5 text-muted-foreground">{t('consultations.scores.none')}</Text>
				) : null}
			</GroupedCard>
		</Section>
	);
}
