import { getApplicableBands } from '../scoring/getApplicableBands.js';
import { getScoreRange } from '../scoring/getScoreRange.js';
import { scoreEvaluation } from '../scoring/scoreEvaluation.js';

function scoreGroup(group, getTemplate) {
	return group.evaluations.flatMap((evaluation) => {
		const template = getTemplate(evaluation.templateId, evaluation.templateVersion);
		return template
			? [{ evaluation, template, result: scoreEvaluation(template, evaluation.answers) }]
			: [];
	});
}

function getPoints(scoredEvaluations, subscale) {
	return scoredEvaluations.flatMap(({ evaluation, template, result }) => {
		const score = subscale ? result.subscales.find(({ key }) => key === subscale.key) : result;
		if (!Number.isFinite(score?.total)) return [];
		return {
			evaluationId: evaluation.id,
			date: evaluation.date,
			value: score.total,
			band: score.band,
			versionNumber: evaluation.templateVersion,
		};
	});
}

function buildSeries({ key, template, side, evaluations }, scoredEvaluations, subscale) {
	return {
		key: subscale ? `${key}.subscale.${subscale.key}` : key,
		template,
		label: subscale?.label ?? null,
		side,
		unit: template.unit,
		decimalPlaces: template.decimalPlaces,
		scoreDirection: template.scoreDirection,
		// The limits of a measured quantity only validate input; they are not a scale to draw.
		range: template.unit ? null : getScoreRange(template, subscale?.key),
		bands: getApplicableBands(template, evaluations.at(-1).answers, subscale?.key),
		points: getPoints(scoredEvaluations, subscale),
	};
}

/**
 * Returns the series of the total and of each subscale for one group of `groupEvaluations`.
 * Each point is scored with its own template version; `bands` are those of the latest evaluation.
 */
export function getGroupSeries(group, getTemplate) {
	if (!group.template) return [];

	const scoredEvaluations = scoreGroup(group, getTemplate);
	const subscales = group.template.subscales ?? [];
	return [
		buildSeries(group, scoredEvaluations, null),
		...subscales.map((subscale) => buildSeries(group, scoredEvaluations, subscale)),
	].filter((series) => series.points.length > 0);
}
