import { useTranslation } from 'react-i18next';
import { ChangeBadge } from '@/components/charts/ChangeBadge';
import { ComparisonRow } from '@/components/comparison/ComparisonRow';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatChangeAmount } from '@/lib/evaluations/formatScoreChange';

function Answer({ answer, className }) {
	const { t } = useTranslation();
	const placeholder = t(answer ? 'charts.compare.notAnswered' : 'charts.compare.notAsked');
	return <Text className={className}>{answer?.text ?? placeholder}</Text>;
}

function AnswerBadge({ item, change }) {
	const { t } = useTranslation();
	if (!change || change.direction === 'same') return <Badge label={t('charts.compare.changed')} />;
	return <ChangeBadge change={change} label={formatChangeAmount(change, item)} />;
}

/** One row of the `answers` of `compareEvaluations`. An unchanged answer is shown once. */
export function AnswerComparison({ row: { item, before, after, isChanged, change } }) {
	if (!isChanged) {
		return (
			<ComparisonRow
				title={item.label}
				after={<Answer answer={after} className="text-muted-foreground" />}
			/>
		);
	}
	return (
		<ComparisonRow
			title={item.label}
			badge={<AnswerBadge item={item} change={change} />}
			before={<Answer answer={before} className="text-muted-foreground" />}
			after={<Answer answer={after} className="font-medium" />}
		/>
	);
}
