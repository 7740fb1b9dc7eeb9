import { getLatestChange } from '@curvalis/domain/charts/seriesChange';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRepeatEvaluation } from '@/hooks/evaluations/useRepeatEvaluation';
import { useServices } from '@/hooks/useServices';
import { formatScoreChange } from '@/lib/evaluations/formatScoreChange';
import { formatSeriesTitle } from '@/lib/evaluations/formatSeries';

export function LatestScoreFooter({ group, totalSeries }) {
	const { t } = useTranslation();
	const { clock } = useServices();
	const repeatEvaluation = useRepeatEvaluation(group.evaluations.at(-1));

	function describeHistory() {
		if (!group.template) return t('charts.latest.unknownTemplateHint');
		const latestChange = totalSeries && getLatestChange(totalSeries);
		if (latestChange)
			return formatScoreChange({ ...latestChange, measure: totalSeries, now: clock.now() });
		return t('charts.latest.evaluationCount', { count: group.evaluations.length });
	}

	return (
		<View className="min-h-11 flex-row items-center gap-3 px-3.5">
			<Text variant="secondary" className="flex-1 py-2">
				{describeHistory()}
			</Text>
			{repeatEvaluation ? (
				<Button
					variant="plain"
					label={t('charts.repeat')}
					aria-label={t('charts.repeatScore', { title: formatSeriesTitle(group) })}
					onPress={repeatEvaluation}
				/>
			) : null}
		</View>
	);
}
