import { selectSeries } from '@curvalis/domain/charts/chartSeries';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SeriesDetail } from '@/components/charts/SeriesDetail';
import { RecordsGate } from '@/components/records/RecordsGate';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useChartSeries } from '@/hooks/evaluations/useChartSeries';
import { usePermissions } from '@/hooks/spaces/usePermissions';
import { useRefresh } from '@/hooks/records/useRefresh';
import { openScorePicker } from '@/lib/evaluations/evaluationNavigation';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

function NoSeriesState({ patientId }) {
	const { t } = useTranslation();
	const canRunScore = usePermissions().canEdit('evaluations');

	return (
		<EmptyState
			icon="analytics-outline"
			title={t('charts.empty.title')}
			message={t(canRunScore ? 'charts.empty.message' : 'charts.empty.readOnlyMessage')}
			actionLabel={t('scores.pickerTitle')}
			onAction={canRunScore ? () => openScorePicker(patientId) : undefined}
		/>
	);
}

function ChartsContent({ patientId }) {
	const { t } = useTranslation();
	const { series: seriesKey } = useLocalSearchParams();
	const seriesList = useChartSeries(patientId);

	if (seriesList.length === 0) return <NoSeriesState patientId={patientId} />;

	const selectedSeries = selectSeries(seriesList, seriesKey);
	return (
		<>
			<View className="-my-1">
				<ChipGroup
					isScrollable
					label={t('charts.seriesLabel')}
					options={seriesList.map((series) => ({
						value: series.key,
						label: formatSeriesTitle(series),
					}))}
					value={selectedSeries.key}
					onChange={(key) => router.setParams({ series: key })}
				/>
			</View>
			<SeriesDetail patientId={patientId} series={selectedSeries} />
		</>
	);
}

/** The record's Charts tab. The `series` route param holds the selected series key. */
export function ChartsTab({ patientId }) {
	const refreshProps = useRefresh();
	return (
		<RecordsGate entity="evaluation">
			<ScrollBody {...refreshProps}>
				<ChartsContent patientId={patientId} />
			</ScrollBody>
		</RecordsGate>
	);
}
