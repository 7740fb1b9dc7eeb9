import { getGroupSeries } from '@curvalis/domain/charts/getGroupSeries';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { LatestScoreFooter } from '@/components/evaluations/LatestScoreFooter';
import { LatestScoreResult } from '@/components/evaluations/LatestScoreResult';
import { LatestScoreReview } from '@/components/evaluations/LatestScoreReview';
import { LatestSubscaleRow } from '@/components/evaluations/LatestSubscaleRow';
import { GroupedCard } from '@/components/ui/Card';
import { useGetTemplate } from '@/hooks/scores/useGetTemplate';

function openCurve(series) {
	router.setParams({ tab: 'charts', series: series.key });
}

export function LatestScoreCard({ group, needsReview }) {
	const getTemplate = useGetTemplate();
	const seriesList = useMemo(() => getGroupSeries(group, getTemplate), [group, getTemplate]);
	const evaluation = group.evaluations.at(-1);
	// An optional subscale left empty this time must not show an older value as the latest.
	const currentSeries = seriesList.filter(
		({ points }) => points.at(-1).evaluationId === evaluation.id,
	);
	const totalSeries = currentSeries.find((series) => !series.subscaleKey);
	const subscaleSeries = currentSeries.filter((series) => series.subscaleKey);

	return (
		<GroupedCard testID={`latest-score-${group.key}`}>
			<LatestScoreResult
				group={group}
				totalSeries={totalSeries}
				isScored={currentSeries.length > 0}
				onOpenCurve={openCurve}
			/>
			{subscaleSeries.map((series) => (
				<LatestSubscaleRow key={series.key} series={series} onOpenCurve={openCurve} />
			))}
			{needsReview ? <LatestScoreReview evaluation={evaluation} /> : null}
			<LatestScoreFooter group={group} totalSeries={totalSeries} />
		</GroupedCard>
	);
}
