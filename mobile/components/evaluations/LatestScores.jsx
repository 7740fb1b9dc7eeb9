import { useTranslation } from 'react-i18next';
import { LatestScoreCard } from '@/components/evaluations/LatestScoreCard';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsLoaded } from '@/hooks/records/useIsLoaded';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useSummaryScores } from '@/hooks/evaluations/useSummaryScores';
import { openScorePicker } from '@/lib/evaluations/evaluationNavigation';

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

function ScoreCards({ scores }) {
	return scores.map(({ group, needsReview }) => (
		<LatestScoreCard key={group.key} group={group} needsReview={needsReview} />
	));
}

/** The cards that lead the Summary, one per score and side. The parent sets the gap between them. */
export function LatestScores({ patientId }) {
	const isLoaded = useIsLoaded('evaluation');
	const { leadingScores } = useSummaryScores(patientId);

	if (!isLoaded) return <SkeletonList rowCount={2} />;
	if (leadingScores.length === 0) return <NoScoresSection patientId={patientId} />;
	return <ScoreCards scores={leadingScores} />;
}

/** The cards that LatestScores omits. Renders nothing without any. */
export function OtherScores({ patientId }) {
	const { t } = useTranslation();
	const { otherScores } = useSummaryScores(patientId);
	if (otherScores.length === 0) return null;

	return (
		<Section title={t('charts.latest.otherTitle')}>
			<ScoreCards scores={otherScores} />
		</Section>
	);
}
