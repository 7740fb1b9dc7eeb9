import { getApplicableBands } from '../scoring/getApplicableBands.js';
import { getScoreRange } from '../scoring/getScoreRange.js';
import { listScales } from '../scoring/scales.js';
import { scoreEvaluation } from '../scoring/scoreEvaluation.js';

function scoreGroup(group, getTemplate) {
	return group.evaluations.flatMap((evaluation) => {
		const template = getTemplate(evaluation.templateId, evaluation.templateVersion);
		return template
			? [{ evaluation, template, result: scoreEvaluation(template, evaluation.answers) }]
			: [];
	});
}

function getPoints(scoredEvaluations, subscaleKey) {
	return scoredEvaluations.flatMap(({ evaluation, template, result }) => {
		const score = subscaleKey ? result.subscales.find(({ key }) => key === subscaleKey) : result;
		if (!Number.isFinite(score?.total)) return [];
		return {
			evaluationId: evaluation.id,
			date: evaluation.date,
			value: score.total,
			band: score.band,
			versionNumber: template.version,
		};
	});
}

function buildSeries({ key, template, side, site, evaluations }, scoredEvaluations, scale) {
	return {
		key: scale.key ? `${key}.subscale.${scale.key}` : key,
		template,
		subscaleKey: scale.key,
		label: scale.key ? scale.label : null,
		side,
		site,
		unit: scale.unit,
		decimalPlaces: scale.decimalPlaces,
		scoreDirection: scale.scoreDirection,
		// The item limits of a measured quantity only validate input; they are not an axis to draw.
		range: scale.unit ? (scale.range ?? null) : getScoreRange(template, scale.key),
		bands: getApplicableBands(template, evaluations.at(-1).answers, scale.key),
		points: getPoints(scoredEvaluations, scale.key),
	};
}

/**
 * Returns the series of the total and of each subscale for one group of `groupEvaluations`.
 * Each point is scored with its own template version; `bands` are those of the latest evaluation.
 */
export function getGroupSeries(group, getTemplate) {
	if (!group.template) return [];

	const scoredEvaluations = scoreGroup(group, getTemplate);
	return listScales(group.template)
		.map((scale) => buildSeries(group, scoredEvaluations, scale))
		.filter((series) => series.points.length > 0);
}
