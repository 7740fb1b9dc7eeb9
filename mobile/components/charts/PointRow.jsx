import { View } from 'react-native';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatMeasuredValue } from '@/lib/evaluations/formatScoreChange';
import { formatDistinctDate } from '@/lib/evaluations/formatSeries';

export function PointRow({ series, point, onOpenPoint }) {
	return (
		<ListRow
			title={formatDistinctDate(point, series.points)}
			hasChevron={false}
			onPress={() => onOpenPoint(point)}
			trailing={
				<View className="max-w-[62%] flex-row flex-wrap-reverse items-center justify-end gap-x-3 gap-y-1">
					<BandBadge band={point.band} />
					<Text variant="rowTitle" className="min-w-5 text-right">
						{formatMeasuredValue(series, point.value)}
					</Text>
				</View>
			}
		/>
	);
}
