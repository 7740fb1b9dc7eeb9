import { getSummedPoints } from '@curvalis/domain/evaluations/getSummedPoints';
import { formatAnswer, formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

function AnswerRow({ label, text, points }) {
	const { t } = useTranslation();
	return (
		<View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
			<View className="flex-1 gap-0.5">
				<Text variant="secondary">{label}</Text>
				<Text className={text === null ? 'text-muted-foreground' : 'font-medium'}>
					{text ?? t('charts.compare.notAnswered')}
				</Text>
			</View>
			{Number.isFinite(points) ? (
				<Text variant="rowTitle" aria-label={t('evaluations.item.points', { count: points })}>
					{formatDecimal(points)}
				</Text>
			) : null}
		</View>
	);
}

export function AnswersSection({ template, answers }) {
	const { t } = useTranslation();
	return (
		<Section title={t('fields.labels.answers')}>
			<GroupedCard>
				{template.items.map((item) => (
					<AnswerRow
						key={item.key}
						label={item.label}
						text={formatAnswer(item, answers[item.key])}
						points={getSummedPoints(template, item, answers)}
					/>
				))}
			</GroupedCard>
		</Section>
	);
}
