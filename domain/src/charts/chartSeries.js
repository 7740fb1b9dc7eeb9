import { groupEvaluations } from '../evaluations/groupEvaluations.js';
import { getGroupSeries } from './getGroupSeries.js';
import { getItemSeries } from './getItemSeries.js';

/**
 * Returns everything that one patient's evaluations can chart: totals and subscales, most recently
 * evaluated first, then number items. docs/charts.md describes the fields of a series.
 */
export function listChartSeries(evaluations, getTemplate) {
	const groups = groupEvaluations(evaluations, getTemplate);
	return [
		...groups.flatMap((group) => getGroupSeries(group, getTemplate)),
		...getItemSeries(evaluations, getTemplate),
	];
}

export function hasCurve(series) {
	return series.points.length >= 2;
}

/**
 * Returns the series with `key`. The key of a group that has no total selects its first subscale.
 * Without a match, returns the first series with a curve, or else the first of all.
 */
export function selectSeries(seriesList, key) {
	return (
		seriesList.find((series) => series.key === key) ??
		seriesList.find((series) => series.key.startsWith(`${key}.`)) ??
		seriesList.find(hasCurve) ??
		seriesList[0]
	);
}
