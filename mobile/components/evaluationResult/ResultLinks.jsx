import { hasCurve } from '@curvalis/domain/charts/chartSeries';
import { useTranslation } from 'react-i18next';
import { Sparkline } from '@/components/charts/Sparkline';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useChartSeries } from '@/hooks/evaluations/useChartSeries';
import { useEvaluationGroup } from '@/hooks/evaluations/useEvaluationGroup';
import { openChart, openComparison, openScoreAbout } from '@/lib/evaluations/evaluationNavigation';

export function ResultLinks({ evaluation: { id: evaluationId, patientId }, template }) {
	const { t } = useTranslation();
	const group = useEvaluationGroup(evaluationId);
	const series = useChartSeries(patientId)
		.filter(hasCurve)
		.find(({ points }) => points.some((point) => point.evaluationId === evaluationId));

	return (
		<GroupedCard>
			{series ? (
				<ListRow
					icon="analytics-outline"
					title={t('evaluations.result.showCurve')}
					trailing={<Sparkline series={series} />}
					onPress={() => openChart(patientId, series)}
				/>
			) : null}
			{group?.evaluations.length > 1 ? (
				<ListRow
					icon="git-compare-outline"
					title={t('charts.compare.title')}
					onPress={() => openComparison(evaluationId)}
				/>
			) : null}
			<ListRow
				icon="information-circle-outline"
				title={t('scores.about.title')}
				onPress={() => openScoreAbout(template)}
			/>
		</GroupedCard>
	);
}
