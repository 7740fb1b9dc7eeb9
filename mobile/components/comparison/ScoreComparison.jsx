import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeBadge } from '@/components/charts/ChangeBadge';
import { ComparisonRow } from '@/components/comparison/ComparisonRow';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Text } from '@/components/ui/Text';
import { formatChangeAmount } from '@/lib/evaluations/formatScoreChange';

function Score({ score }) {
	const { t } = useTranslation();
	if (!score) return <Text className="text-muted-foreground">{t('charts.compare.notAsked')}</Text>;
	return (
		<View className="items-start gap-1">
			<ScoreValue template={score.template} subscaleKey={score.key} total={score.total} />
			<BandBadge band={score.band} />
		</View>
	);
}

/** One row of the `scores` of `compareEvaluations`. */
export function ScoreComparison({ row: { scale, before, after, change } }) {
	const { t } = useTranslation();
	return (
		<ComparisonRow
			title={scale.key ? scale.label : t('charts.compare.total')}
			badge={
				change ? <ChangeBadge change={change} label={formatChangeAmount(change, scale)} /> : null
			}
			before={<Score score={before} />}
			after={<Score score={after} />}
		/>
	);
}
