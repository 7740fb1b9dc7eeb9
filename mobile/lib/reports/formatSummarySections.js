import { formatDate } from '@/lib/formatDate';
import { formatEvaluationTitle } from '@/lib/evaluations/formatSeries';
import { i18n } from '@/lib/i18n';
import { formatResults, formatValue } from '@/lib/reports/formatResults';

/** Beside a total, a subscale is listed only if its band has a priority. */
function listKeyResults(result) {
	const results = formatResults(result);
	if (results.length === 0) return [{ value: i18n.t('charts.latest.completed') }];
	if (results[0].subscaleKey) return results;
	return results.filter(
		({ subscaleKey, band }) => !subscaleKey || (band && band.priority !== 'none'),
	);
}

function formatRows(result) {
	const title = formatEvaluationTitle(result.evaluation, result.template);
	return listKeyResults(result).map(({ subscaleKey, label, value, suffix, band, remark }) => [
		{ text: subscaleKey ? `${title} · ${label}` : title },
		{ text: formatDate(result.evaluation.date) },
		{ text: formatValue({ value, suffix }), isBold: true },
		{ text: band?.label, color: band?.tone, isBold: band?.priority === 'high' },
		{ text: remark },
	]);
}

/** Returns a table of the latest result of each of `scoreGroups`, if there are several. */
export function formatSummarySections(scoreGroups) {
	if (scoreGroups.length < 2) return [];
	const latestResults = scoreGroups.map(({ results }) => results[0]);
	const columns = [
		{ title: i18n.t('reports.letter.score'), weight: 23 },
		{ title: i18n.t('fields.labels.date'), weight: 13 },
		{ title: i18n.t('reports.letter.result'), weight: 19 },
		{ title: i18n.t('reports.letter.band'), weight: 23 },
		{ title: i18n.t('reports.letter.change'), weight: 22 },
	];
	const table = { type: 'table', columns, rows: latestResults.flatMap(formatRows) };
	return [{ title: i18n.t('reports.letter.summary'), elements: [table] }];
}
