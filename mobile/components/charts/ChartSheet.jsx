import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PointRow } from '@/components/charts/PointRow';
import { SeriesCard } from '@/components/charts/SeriesCard';
import { RecordsGate } from '@/components/records/RecordsGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { GroupedList } from '@/components/ui/VirtualList';
import { useChartSeries } from '@/hooks/evaluations/useChartSeries';
import { usePatientLabel } from '@/hooks/patients/usePatientLabel';
import { dismissToEvaluation } from '@/lib/evaluations/evaluationNavigation';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

const CHART_HEIGHT_RATIO = 0.55;
const MIN_CHART_HEIGHT = 260;
const LIST_PADDING = 16;

function openPoint({ evaluationId }) {
	dismissToEvaluation(evaluationId);
}

function SeriesHistory({ series }) {
	const { height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const chartHeight = Math.max(MIN_CHART_HEIGHT, height * CHART_HEIGHT_RATIO);
	return (
		<GroupedList
			data={[...series.points].reverse()}
			keyExtractor={(point) => point.evaluationId}
			contentContainerStyle={{
				paddingHorizontal: LIST_PADDING,
				paddingBottom: insets.bottom + LIST_PADDING,
			}}
			ListHeaderComponent={
				<View className="pb-2.5 pt-1">
					<SeriesCard series={series} chartHeight={chartHeight} onOpenPoint={openPoint} />
				</View>
			}
			renderRow={(point) => <PointRow series={series} point={point} onOpenPoint={openPoint} />}
		/>
	);
}

/** A larger chart of one series, above all its evaluations. */
export function ChartSheet({ patientId, seriesKey }) {
	const { t } = useTranslation();
	const patientLabel = usePatientLabel(patientId);
	const series = useChartSeries(patientId).find(({ key }) => key === seriesKey);
	return (
		<Sheet title={series ? formatSeriesTitle(series) : t('charts.title')} subtitle={patientLabel}>
			<RecordsGate entity="evaluation">
				{series ? (
					<SeriesHistory series={series} />
				) : (
					<EmptyState
						icon="analytics-outline"
						title={t('charts.empty.title')}
						message={t('charts.empty.readOnlyMessage')}
					/>
				)}
			</RecordsGate>
		</Sheet>
	);
}
