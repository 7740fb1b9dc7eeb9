import { hasSummedPoints } from '@curvalis/domain/evaluations/hasSummedPoints';
import { formatAnswer, formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { readAnswer } from '@curvalis/domain/scoring/readAnswer';
import { formatDate, formatTime } from '@/lib/formatDate';
import { formatEvaluationTitle } from '@/lib/formatSeries';
import { i18n } from '@/lib/i18n';
import { formatMeasurement, formatResults } from '@/lib/reports/formatResults';

function formatAnswerRow(item, { template, evaluation: { answers } }) {
	const answer = formatAnswer(item, answers[item.key]);
	const points = hasSummedPoints(template, item) ? readAnswer(item, answers).value : null;
	return [
		{ text: item.label },
		answer === null
			? { text: i18n.t('charts.compare.notAnswered'), color: 'muted-foreground' }
			: { text: answer },
		{ text: Number.isFinite(points) ? formatDecimal(points) : null, isBold: true },
	];
}

/** The header is repeated on each page, so its date tells whose answers continue there. */
function formatAnswerTable(result) {
	const { evaluation, template } = result;
	const hasPoints = template.items.some((item) => hasSummedPoints(template, item));
	const date = formatDate(evaluation.date);
	const columns = [
		{ title: i18n.t('reports.letter.item'), weight: 6 },
		{ title: i18n.t('reports.letter.answerOn', { date }), weight: 5 },
		hasPoints && { title: i18n.t('reports.letter.points'), weight: 1, isRightAligned: true },
	].filter(Boolean);
	const rows = template.items.map((item) => formatAnswerRow(item, result).slice(0, columns.length));
	return { type: 'table', columns, rows };
}

function formatEvaluation(result, { curves, includesAnswers }) {
	const { evaluation, template, scores } = result;
	// The answers of an unscored form are its result.
	const isForm = Boolean(template) && scores.length === 0;
	const alerts = evaluation.alerts.map((label) => ({
		type: 'callout',
		tone: 'destructive',
		text: i18n.t('reports.letter.alert', { label }),
		keepsWithNext: true,
	}));
	if (isForm) {
		const measurements = curves.map((series) => ({ type: 'result', ...formatMeasurement(series) }));
		return [...alerts, formatAnswerTable(result), ...measurements];
	}
	return [
		...alerts,
		...formatResults(result, curves).flatMap((fields) => [
			{ type: 'result', ...fields, keepsWithNext: Boolean(fields.band?.description) },
			{ type: 'paragraph', text: fields.band?.description },
		]),
		...(template && includesAnswers ? [formatAnswerTable(result)] : []),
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
	return { type: 'footnote', text: sentences.filter(Boolean).join('\n') };
}

/** Returns "6 Jan 2027, 09:42 · Sofia Marin", with the version of a score that has several. */
function formatByline({ evaluation }, { hasVersions, getMemberName }) {
	const { date, authorId, templateVersion } = evaluation;
	const parts = [
		`${formatDate(date)}, ${formatTime(date)}`,
		getMemberName(authorId),
		hasVersions && i18n.t('reports.letter.version', { version: templateVersion }),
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
			...formatEvaluation(latestResult, { curves, includesAnswers }),
			...earlierResults.flatMap((result) => [
				{
					type: 'subheading',
					text: i18n.t('reports.letter.earlierResult', { byline: getByline(result) }),
				},
				...formatEvaluation(result, { curves: [], includesAnswers }),
			]),
			formatFootnote(scoreGroup),
		],
	};
}
