import { getScoreChange } from '@curvalis/domain/evaluations/getScoreChange';
import { listScores } from '@curvalis/domain/evaluations/listScores';
import { getApplicableBands } from '@curvalis/domain/scoring/getApplicableBands';
import { getScoreRange } from '@curvalis/domain/scoring/getScoreRange';
import { View } from 'react-native';
import { DIRECTION_ICONS, OUTCOME_TONES } from '@/components/charts/ChangeBadge';
import { BandScale } from '@/components/evaluationResult/BandScale';
import { BandBadge } from '@/components/evaluations/BandBadge';
import { ScoreValue } from '@/components/evaluations/ScoreValue';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { formatScoreChange } from '@/lib/evaluations/formatScoreChange';

function ChangeLine({ score: { key, template, scale, total }, previousEvaluation }) {
	const { clock } = useServices();
	const { answers, date } = previousEvaluation;
	const previousScore = listScores({ template, answers }).find((score) => score.key === key);
	const change = getScoreChange(previousScore.total, total, scale.scoreDirection);
	if (!change) return null;

	return (
		<View className="flex-row items-center gap-1.5">
			<Icon
				name={DIRECTION_ICONS[change.direction]}
				size={16}
				color={OUTCOME_TONES[change.outcome]}
			/>
			<Text variant="secondary" className="flex-1">
				{formatScoreChange({ change, measure: scale, since: date, now: clock.now() })}
			</Text>
		</View>
	);
}

/** One entry of `listScores` for `answers`: its value, band, band scale and change. */
export function ScoreResult({ score, answers, previousEvaluation }) {
	const { key, template, scale, total, band } = score;
	return (
		<View testID={`score-${key ?? 'total'}`} className="gap-2 px-3.5 py-3">
			<View>
				<Text variant="rowTitle">{scale.label}</Text>
				<View className="flex-row flex-wrap items-center justify-between gap-x-3">
					<ScoreValue template={template} subscaleKey={key} total={total} />
					<BandBadge band={band} />
				</View>
			</View>
			{band ? (
				<BandScale
					bands={getApplicableBands(template, answers, key)}
					total={total}
					range={getScoreRange(template, key)}
				/>
			) : null}
			{band?.description ? <Text>{band.description}</Text> : null}
			{previousEvaluation ? (
				<ChangeLine score={score} previousEvaluation={previousEvaluation} />
			) : null}
		</View>
	);
}
