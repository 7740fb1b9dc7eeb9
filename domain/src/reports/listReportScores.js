import { hasCurve } from '../charts/chartSeries.js';
import { getGroupSeries } from '../charts/getGroupSeries.js';
import { getItemSeries } from '../charts/getItemSeries.js';
import { findPreviousEvaluation } from '../evaluations/findPreviousEvaluation.js';
import { getScoreChange } from '../evaluations/getScoreChange.js';
import { groupEvaluations } from '../evaluations/groupEvaluations.js';
import { listScores } from '../evaluations/listScores.js';

/** Returns the entries of `listScores`, each with its `change` from the `previous` one, or null. */
function listComparedScores(evaluation, template, history) {
	const previousEvaluation = findPreviousEvaluation(history, evaluation);
	const previousScores =
		previousEvaluation && listScores({ template, answers: previousEvaluation.answers });

	return listScores({ template, answers: evaluation.answers }).map((score, index) => {
		const previous = previousScores?.[index];
		const change = getScoreChange(previous?.total, score.total, score.scale.scoreDirection);
		return { ...score, change, previous: change && { ...previous, date: previousEvaluation.date } };
	});
}

/** A form without a score is charted by its number items. */
function listCurves(group, { evaluation, template, scores }, getTemplate) {
	const history = group.evaluations.slice(0, group.evaluations.indexOf(evaluation) + 1);
	if (scores.length > 0) {
		const seriesList = getGroupSeries({ ...group, template, evaluations: history }, getTemplate);
		return seriesList.filter(hasCurve);
	}
	return getItemSeries(history, getTemplate)
		.filter(hasCurve)
		.filter(({ points }) => points.at(-1).evaluationId === evaluation.id);
}

function hasVersions({ evaluations }, getTemplate) {
	return evaluations.some(
		({ templateId, templateVersion }) =>
			templateVersion > 1 || getTemplate(templateId)?.version > 1,
	);
}

/**
 * Returns `{ results, curves, hasVersions }` for each score, side and site that has an evaluation
 * in `selectedIds`. `results` has `{ evaluation, template, scores }` for those evaluations, newest
 * first; `template` is undefined if the device lacks it. `curves` end at the newest result.
 */
export function listReportScores({ evaluations, selectedIds, getTemplate }) {
	return groupEvaluations(evaluations, getTemplate).flatMap((group) => {
		const selectedEvaluations = group.evaluations.filter(({ id }) => selectedIds.has(id));
		const results = selectedEvaluations.reverse().map((evaluation) => {
			const template = getTemplate(evaluation.templateId, evaluation.templateVersion);
			const scores = template ? listComparedScores(evaluation, template, group.evaluations) : [];
			return { evaluation, template, scores };
		});
		if (results.length === 0) return [];
		const curves = listCurves(group, results[0], getTemplate);
		return { results, curves, hasVersions: hasVersions(group, getTemplate) };
	});
}
