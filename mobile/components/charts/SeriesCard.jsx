import { hasCurve } from '@curvalis/domain/charts/chartSeries';
import { getOverallChange } from '@curvalis/domain/charts/seriesChange';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeBadge } from '@/components/charts/ChangeBadge';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { SeriesValue } from '@/components/charts/SeriesValue';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { formatTrend } from '@/lib/evaluations/formatScoreChange';

const DEFAULT_CHART_HEIGHT = 240;

/**
 * The latest value, overall change and curve of a series. `onExpand` and `onRepeat` are optional.
 */
export function SeriesCard({
	series,
	chartHeight = DEFAULT_CHART_HEIGHT,
	onOpenPoint,
	onExpand,
	onRepeat,
}) {
	const { t } = useTranslation();
	const { clock } = useServices();

	if (!hasCurve(series)) {
		return (
			<Card>
				<EmptyState
					icon="analytics-outline"
					title={t('charts.onePoint.title')}
					message={t('charts.onePoint.message')}
					actionLabel={t('charts.repeat')}
					onAction={onRepeat}
				/>
			</Card>
		);
	}

	const trend = getOverallChange(series);
	return (
		<Card className="gap-1.5 px-3.5 pb-2.5 pt-2">
			<View className="min-h-11 flex-row items-center">
				<View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
					<SeriesValue series={series} />
					{trend ? (
						<ChangeBadge
							change={trend.change}
							label={formatTrend({ ...trend, measure: series, now: clock.now() })}
						/>
					) : null}
				</View>
				{onExpand ? (
					<IconButton
						icon="expand-outline"
						size={20}
						color="muted-foreground"
						label={t('charts.expand')}
						onPress={onExpand}
						className="-mr-3"
					/>
				) : null}
			</View>
			<SeriesChart series={series} height={chartHeight} onOpenPoint={onOpenPoint} />
		</Card>
	);
}
