import { compareEvaluations } from '@curvalis/domain/evaluations/compareEvaluations';
import { selectEvaluationPair } from '@curvalis/domain/evaluations/selectEvaluationPair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerComparison } from '@/components/comparison/AnswerComparison';
import { EvaluationPicker } from '@/components/comparison/EvaluationPicker';
import { ScoreComparison } from '@/components/comparison/ScoreComparison';
import { RecordsGate } from '@/components/records/RecordsGate';
import { GroupedCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useEvaluationGroup } from '@/hooks/evaluations/useEvaluationGroup';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';
import { navigateBack } from '@/lib/navigateBack';

/** `evaluations` are two or more of one group, each with its `template`. */
function Comparison({ title, evaluations, initialEvaluationId }) {
	const { t } = useTranslation();
	const [selectedIds, setSelectedIds] = useState([initialEvaluationId]);
	const [earlier, later] = selectEvaluationPair(evaluations, selectedIds);
	const { isSameVersion, scores, answers } = compareEvaluations(earlier, later);
	const changedCount = answers.filter((row) => row.isChanged).length;

	return (
		<ScrollBody>
			<View className="flex-row gap-2.5">
				<EvaluationPicker
					label={t('charts.compare.earlier')}
					evaluations={evaluations}
					excludedEvaluation={later}
					value={earlier}
					onChange={({ id }) => setSelectedIds([id, later.id])}
				/>
				<EvaluationPicker
					label={t('charts.compare.later')}
					evaluations={evaluations}
					excludedEvaluation={earlier}
					value={later}
					onChange={({ id }) => setSelectedIds([earlier.id, id])}
				/>
			</View>
			{isSameVersion ? null : <Notice tone="warning" title={t('charts.compare.versionNotice')} />}
			<Section title={title}>
				<GroupedCard>
					{scores.map((row) => (
						<ScoreComparison key={row.scale.key} row={row} />
					))}
				</GroupedCard>
			</Section>
			<Section
				title={t('charts.compare.changedCount', { count: changedCount, total: answers.length })}
			>
				<GroupedCard>
					{answers.map((row) => (
						<AnswerComparison key={row.item.key} row={row} />
					))}
				</GroupedCard>
			</Section>
		</ScrollBody>
	);
}

/** Compares two evaluations of one score, at first `evaluationId` and the one before it. */
export function ComparisonScreen({ evaluationId }) {
	const { t } = useTranslation();
	const getTemplate = useGetTemplate();
	const group = useEvaluationGroup(evaluationId);
	const patientLabel = usePatientLabel(group?.evaluations[0].patientId);
	const evaluations = (group?.evaluations ?? [])
		.map((evaluation) => ({
			...evaluation,
			template: getTemplate(evaluation.templateId, evaluation.templateVersion),
		}))
		.filter((evaluation) => evaluation.template);

	return (
		<Screen>
			<ScreenHeader title={t('charts.compare.title')} subtitle={patientLabel} />
			<RecordsGate entity="evaluation">
				{evaluations.length > 1 ? (
					<Comparison
						title={formatSeriesTitle(group)}
						evaluations={evaluations}
						initialEvaluationId={evaluationId}
					/>
				) : (
					<EmptyState
						icon="git-compare-outline"
						title={t('charts.compare.unavailable.title')}
						message={t('charts.compare.unavailable.message')}
						actionLabel={t('common.back')}
						onAction={navigateBack}
					/>
				)}
			</RecordsGate>
		</Screen>
	);
}
