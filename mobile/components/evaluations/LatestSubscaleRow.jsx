import { getLatestChange } from '@curvalis/domain/charts/seriesChange';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { ListRow } from '@/components/ui/ListRow';
import { appendOutcome, formatChangeAmount } from '@/lib/evaluations/formatScoreChange';

export function LatestSubscaleRow({ series, onOpenCurve }) {
	const { t } = useTranslation();
	const { value, band } = series.points.at(-1);
	const change = getLatestChange(series)?.change;
	return (
		<ListRow
			title={series.label}
			subtitle={change && appendOutcome(formatChangeAmount(change, series), change)}
			accessibilityHint={t('charts.latest.openCurveHint')}
			hasChevron={false}
			onPress={() => onOpenCurve(series)}
			trailing={
				<View className="max-w-[62%] flex-row flex-wrap-reverse items-center justify-end gap-x-2.5">
					<BandBadge band={band} />
					<ScoreValue
						template={series.template}
						subscaleKey={series.subscaleKey}
						total={value}
						size="small"
					/>
				</View>
			}
		/>
	);
}
