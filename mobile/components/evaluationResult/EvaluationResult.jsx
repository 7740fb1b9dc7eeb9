import { findPreviousEvaluation } from '@curvalis/domain/evaluations/findPreviousEvaluation';
import { listScores } from '@curvalis/domain/evaluations/listScores';
import { AnswersSection } from '@/components/evaluationResult/AnswersSection';
import { ResultLinks } from '@/components/evaluationResult/ResultLinks';
import { ReviewStatus } from '@/components/evaluationResult/ReviewStatus';
import { ScoreResult } from '@/components/evaluationResult/ScoreResult';
import { GroupedCard } from '@/components/ui/Card';
import { usePatientRecords } from '@/hooks/records/usePatientRecords';

/** The cards of a result whose `template` is on this device. The parent sets the gap. */
export function EvaluationResult({ evaluation, template }) {
	const { answers, patientId } = evaluation;
	const evaluations = usePatientRecords('evaluation', patientId);
	const previousEvaluation = findPreviousEvaluation(evaluations, evaluation);
	const scores = listScores({ template, answers });

	// The answers of an unscored form are its result, so they come first.
	if (scores.length === 0) {
		return (
			<>
				<ReviewStatus evaluation={evaluation} />
				<AnswersSection template={template} answers={answers} />
				<ResultLinks evaluation={evaluation} template={template} />
			</>
		);
	}

	return (
		<>
			<GroupedCard>
				{scores.map((score) => (
					<ScoreResult
						key={score.key}
						score={score}
						answers={answers}
						previousEvaluation={previousEvaluation}
					/>
				))}
			</GroupedCard>
			<ReviewStatus evaluation={evaluation} />
			<ResultLinks evaluation={evaluation} template={template} />
			<AnswersSection template={template} answers={answers} />
		</>
	);
}
