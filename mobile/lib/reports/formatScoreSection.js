import { formatFullDateTime } from '@/lib/formatDate';
import { formatEvaluationTitle } from '@/lib/evaluations/formatSeries';
import { i18n } from '@/lib/i18n';
import { formatAnswerTable } from '@/lib/reports/formatAnswerTable';
import { formatMeasurement, formatResults, formatValue } from '@/lib/reports/formatResults';

function formatAlerts({ evaluation }) {
	return evaluation.alerts.map((label) => ({
		type: 'callout',
		tone: 'destructive',
		text: i18n.t('reports.letter.alert', { label }),
		keepsWithNext: true,
	}));
}

/** The answers of an unscored form are its result, so they are always printed. */
function formatAnswers(result, includesAnswers) {
	const hasAnswers = result.template && (includesAnswers || result.scores.length === 0);
	return hasAnswers ? [formatAnswerTable(result)] : [];
}

function formatLatestResult(result, curves, includesAnswers) {
	const measurements = curves.filter(({ itemKey }) => itemKey).map(formatMeasurement);
	const createElement = (fields) => ({ type: 'result', ...fields });
	return [
		...formatAlerts(result),
		...formatResults(result, curves).map(createElement),
		...formatAnswers(result, includesAnswers),
		...measurements.map(createElement),
	];
}

/** Its values are plain lines, so that a reader cannot take them for the latest. */
function formatEarlierResult(result, byline, includesAnswers) {
	const lines = formatResults(result).map((fields) =>
		[`${fields.label}: ${formatValue(fields)}`, fields.band?.label, fields.remark]
			.filter(Boolean)
			.join(' · '),
	);
	const answers = formatAnswers(result, includesAnswers);
	return [
		{ type: 'subheading', text: i18n.t('reports.letter.earlierResult', { byline }) },
		...formatAlerts(result),
		{ type: 'lines', text: lines.join('\n'), keepsWithNext: answers.length > 0 },
		...answers,
	];
}

function hasSeveralVersions({ points }) {
	return points.some(({ versionNumber }) => versionNumber !== points[0].versionNumber);
}

function formatFootnote({ results, curves }) {
	const templates = results.map(({ template }) => template);
	const { spaceId, citation } = templates[0] ?? {};
	const sentences = [
		templates.includes(undefined) && i18n.t('reports.letter.unknownTemplate'),
		templates.some((template) => template?.isWordingAdapted) && i18n.t('reports.letter.adapted'),
		spaceId && i18n.t('reports.letter.custom'),
		curves.some(hasSeveralVersions) && i18n.t('charts.versionNote'),
		citation && i18n.t('reports.letter.citation', { citation }),
	];
	return sentences.filter(Boolean).join('\n');
}

/** Returns "6 Jan 2027, 09:42 · Sofia Marin", with the version of a score that has several. */
function formatByline({ evaluation }, { hasVersions, getMemberName }) {
	const { date, authorId, templateVersion } = evaluation;
	const parts = [
		formatFullDateTime(date),
		getMemberName(authorId),
		hasVersions && i18n.t('templates.version', { version: templateVersion }),
	];
	return parts.filter(Boolean).join(' · ');
}

/** Returns the section of one entry of `listReportScores`. */
export function formatScoreSection(scoreGroup, { includesAnswers, getMemberName }) {
	const { results, curves, hasVersions } = scoreGroup;
	const [latestResult, ...earlierResults] = results;
	const { evaluation, template } = latestResult;
	const getByline = (result) => formatByline(result, { hasVersions, getMemberName });
	const fullTitle = template?.abbreviation && template.title;

	return {
		title: formatEvaluationTitle(evaluation, template),
		subtitle: [fullTitle, getByline(latestResult)].filter(Boolean).join(' · '),
		elements: [
			...formatLatestResult(latestResult, curves, includesAnswers),
			...earlierResults.flatMap((result) =>
				formatEarlierResult(result, getByline(result), includesAnswers),
			),
		],
		footnote: formatFootnote(scoreGroup),
	};
}
