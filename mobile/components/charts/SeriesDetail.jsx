import { useTranslation } from 'react-i18next';
import { PointRow } from '@/components/charts/PointRow';
import { SeriesCard } from '@/components/charts/SeriesCard';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useEvaluationGroup } from '@/hooks/evaluations/useEvaluationGroup';
import { useRepeatEvaluation } from '@/hooks/evaluations/useRepeatEvaluation';
import { openChart, openComparison, openEvaluation } from '@/lib/evaluations/evaluationNavigation';

const RECENT_POINT_COUNT = 2;

function openPoint({ evaluationId }) {
	openEvaluation(evaluationId);
}

/** The chart of one series above its most recent evaluations. */
export function SeriesDetail({ patientId, series }) {
	const { t } = useTranslation();
	const { evaluationId } = series.points.at(-1);
	const group = useEvaluationGroup(evaluationId);
	const repeatEvaluation = useRepeatEvaluation(group.evaluations.at(-1));
	const recentPoints = series.points.slice(-RECENT_POINT_COUNT).reverse();

	return (
		<>
			<SeriesCard
				series={series}
				onOpenPoint={openPoint}
				onExpand={() => openChart(patientId, series)}
				onRepeat={repeatEvaluation}
			/>
			<GroupedCard>
				{recentPoints.map((point) => (
					<PointRow
						key={point.evaluationId}
						series={series}
						point={point}
						onOpenPoint={openPoint}
					/>
				))}
				{group.evaluations.length > 1 ? (
					<ListRow
						title={t('charts.compare.title')}
						tone="tint"
						hasChevron
						onPress={() => openComparison(evaluationId)}
					/>
				) : null}
				{series.points.length > RECENT_POINT_COUNT ? (
					<ListRow
						title={t('charts.showAll', { count: series.points.length })}
						tone="tint"
						hasChevron
						onPress={() => openChart(patientId, series)}
					/>
				) : null}
			</GroupedCard>
		</>
	);
}
