import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { GroupedCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

/** The subscales of `answerState`, to follow an ItemList. Renders nothing without any. */
export function LiveSubscales({ answerState }) {
	const { t } = useTranslation();
	const subscaleScores = answerState.result.scores.filter(({ key }) => key !== null);
	if (subscaleScores.length === 0) return null;

	return (
		<Section title={t('evaluations.subscales')}>
			<GroupedCard>
				{subscaleScores.map(({ key, template, scale, total, band }) => (
					<ListRow
						key={key}
						accessible
						title={scale.label}
						trailing={
							<View className="max-w-[62%] flex-row flex-wrap-reverse items-center justify-end gap-x-2.5">
								<BandBadge band={band} />
								<ScoreValue template={template} subscaleKey={key} total={total} size="small" />
							</View>
						}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}
