import { isAnswered, readAnswer } from '../scoring/readAnswer.js';
import { scoreEvaluation } from '../scoring/scoreEvaluation.js';
import { listScores } from './listScores.js';

function countAnswers(template, answers) {
	const requiredItems = template.items.filter((item) => item.required);
	const items = requiredItems.length > 0 ? requiredItems : template.items;
	const answeredItems = items.filter(
		(item) => isAnswered(answers[item.key]) && !readAnswer(item, answers).errorCode,
	);
	return { answeredCount: answeredItems.length, itemCount: items.length };
}

function omitMisleadingValues(score, errors) {
	if (errors.length === 0) return score;

	const hasInvalidAnswer = errors.some(({ code }) => code !== 'required');
	const isFormulaTotal = score.key === null && Boolean(score.scale.formula);
	if (hasInvalidAnswer || isFormulaTotal) return { ...score, total: null, band: null };

	// Where higher is better, every partial sum starts in the worst band.
	const isPartialSum = !score.scale.formula;
	const startsInWorstBand = isPartialSum && score.scale.scoreDirection === 'higherIsBetter';
	return startsInWorstBand ? { ...score, band: null } : score;
}

/**
 * Returns what a form may show while it is being filled in: `scores` as in `listScores`, `alerts`,
 * `errors`, and the progress through the required items (all items, if none is required).
 */
export function getLiveResult(template, answers) {
	const { alerts, errors } = scoreEvaluation(template, answers);
	const { answeredCount, itemCount } = countAnswers(template, answers);
	return {
		scores: listScores({ template, answers }).map((score) => omitMisleadingValues(score, errors)),
		alerts,
		errors,
		answeredCount,
		itemCount,
		isComplete: errors.length === 0 && answeredCount === itemCount,
	};
}
