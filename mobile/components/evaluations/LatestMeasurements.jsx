import { formatAnswer } from '@curvalis/domain/scoring/formatAnswer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';

const MAX_MEASUREMENT_COUNT = 4;

/** The first number answers of an unscored evaluation, or "Completed" without any. */
export function LatestMeasurements({ template, answers }) {
	const { t } = useTranslation();
	const items = (template?.items ?? []).filter(
		({ key, type }) => type === 'number' && Number.isFinite(answers[key]),
	);
	const omittedCount = items.length - MAX_MEASUREMENT_COUNT;
	if (items.length === 0) {
		return <Text className="text-muted-foreground">{t('charts.latest.completed')}</Text>;
	}

	return (
		<View className="mt-1 w-full gap-1">
			{items.slice(0, MAX_MEASUREMENT_COUNT).map((item) => (
				<WrappingRow
					key={item.key}
					trailing={<Text variant="rowTitle">{formatAnswer(item, answers[item.key])}</Text>}
				>
					<Text className="text-muted-foreground">{item.label}</Text>
				</WrappingRow>
			))}
			{omittedCount > 0 ? (
				<Text variant="secondary">{t('charts.latest.omittedCount', { omittedCount })}</Text>
			) : null}
		</View>
	);
}
