import { getEvaluationsNeedingReview } from '@curvalis/domain/patients/getEvaluationsNeedingReview';
import { useTranslation } from 'react-i18next';
import { LatestScoreCard } from '@/components/evaluations/LatestScoreCard';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useEvaluationGroups } from '@/hooks/useEvaluationGroups';
import { useGetTemplate } from '@/hooks/useGetTemplate';
import { useIsLoaded } from '@/hooks/useIsLoaded';
import { usePermissions } from '@/hooks/usePermissions';
import { openScorePicker } from '@/lib/evaluationNavigation';

function NoScoresSection({ patientId }) {
	const { t } = useTranslation();
	const { canEdit } = usePermissions();

	return (
		<Section title={t('charts.latest.title')}>
			<GroupedCard>
				<ListRow
					icon="analytics-outline"
					title={t('charts.latest.empty')}
					subtitle={t('charts.latest.emptyMessage')}
				/>
				{canEdit('evaluations') ? (
					<ListRow
						title={t('scores.pickerTitle')}
						tone="tint"
						hasChevron
						onPress={() => openScorePicker(patientId)}
					/>
				) : null}
			</GroupedCard>
		</Section>
	);
}

/** One card per score and side. The parent sets the gap between cards. */
export function LatestScores({ patientId }) {
	const isLoaded = useIsLoaded('evaluation');
	const groups = useEvaluationGroups(patientId);
	const getTemplate = useGetTemplate();

	if (!isLoaded) return <SkeletonList rowCount={2} />;
	if (groups.length === 0) return <NoScoresSection patientId={patientId} />;

	return groups.map((group) => (
		<LatestScoreCard
			key={group.key}
			group={group}
			needsReview={getEvaluationsNeedingReview(group.evaluations, getTemplate).length > 0}
		/>
	));
}
