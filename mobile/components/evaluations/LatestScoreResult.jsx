import { hasCurve } from '@curvalis/domain/charts/chartSeries';
import { getStoredBand } from '@curvalis/domain/evaluations/getStoredBand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { LatestMeasurements } from '@/components/evaluations/LatestMeasurements';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { openEvaluation } from '@/lib/evaluations/evaluationNavigation';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

function AlertLine({ label }) {
	return (
		<View className="mt-2 flex-row gap-1.5">
			<Icon name="warning" size={16} color="destructive" />
			<Text className="flex-1 text-sm font-medium text-destructive">{label}</Text>
		</View>
	);
}

/** The top of a score card: it opens the latest result, and its sparkline opens the curve. */
export function LatestScoreResult({ group, totalSeries, isScored, onOpenCurve }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const [sparklineTop, setSparklineTop] = useState(0);
	const evaluation = group.evaluations.at(-1);
	const { id, date, total, alerts } = evaluation;
	const title = group.template ? formatSeriesTitle(group) : t('charts.latest.unknownTemplate');
	const hasSparkline = totalSeries !== undefined && hasCurve(totalSeries);

	return (
		<View>
			<Pressable
				role="button"
				accessibilityHint={t('charts.latest.openResult')}
				onPress={() => openEvaluation(id)}
				className="px-3.5 py-3 active:bg-border"
			>
				<View className="flex-row items-baseline gap-3">
					<Text variant="rowTitle" className="flex-1">
						{title}
					</Text>
					<Text variant="secondary">{formatRelativeDate(date, clock.now())}</Text>
				</View>
				<View
					onLayout={(event) => setSparklineTop(event.nativeEvent.layout.y)}
					className="flex-row items-start gap-2"
				>
					<View className="flex-1 items-start gap-0.5">
						{totalSeries ? <ScoreValue template={group.template} total={total} /> : null}
						{isScored ? null : (
							<LatestMeasurements template={group.template} answers={evaluation.answers} />
						)}
						<BandBadge band={totalSeries?.points.at(-1).band ?? getStoredBand(evaluation)} />
					</View>
					{hasSparkline ? (
						<View className="min-h-11 justify-center">
							<Sparkline series={totalSeries} />
						</View>
					) : null}
				</View>
				{alerts.map((label) => (
					<AlertLine key={label} label={label} />
				))}
			</Pressable>
			{/* A sibling drawn over the sparkline, because VoiceOver cannot reach a nested button. */}
			{hasSparkline ? (
				<Pressable
					role="button"
					aria-label={t('charts.latest.openCurve', { title })}
					onPress={() => onOpenCurve(totalSeries)}
					className="absolute right-2 h-11 w-32 rounded-xl border-2 border-transparent active:border-tint"
					style={{ top: sparklineTop }}
				/>
			) : null}
		</View>
	);
}
