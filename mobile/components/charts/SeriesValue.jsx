import { formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Text } from '@/components/ui/Text';

/** The latest value of a series, in large type. */
export function SeriesValue({ series }) {
	const { value } = series.points.at(-1);
	if (!series.itemKey) {
		return <ScoreValue template={series.template} subscaleKey={series.subscaleKey} total={value} />;
	}
	return (
		<Text variant="title">
			{formatDecimal(value)}
			<Text className="font-medium text-muted-foreground"> {series.unit}</Text>
		</Text>
	);
}
