import { getSummedPoints } from '@curvalis/domain/evaluations/getSummedPoints';
import { formatAnswer, formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { listSummedItems } from '@curvalis/domain/scoring/scales';
import clamp from 'lodash/clamp.js';
import meanBy from 'lodash/meanBy.js';
import { formatDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

/** An unanswered item is listed only if it counts towards a score, or if nothing was answered. */
function listPrintedItems({ template, evaluation: { answers }, scores }) {
	const scoredItems = scores.length > 0 ? listSummedItems(template) : [];
	const items = template.items.filter(
		(item) => scoredItems.includes(item) || formatAnswer(item, answers[item.key]) !== null,
	);
	return items.length > 0 ? items : template.items;
}

function formatRow(item, { template, evaluation: { answers } }) {
	const answer = formatAnswer(item, answers[item.key]);
	const points = getSummedPoints(template, item, answers);
	return [
		{ text: item.label },
		answer === null
			? { text: i18n.t('charts.compare.notAnswered'), color: 'muted-foreground' }
			: { text: answer },
		{ text: Number.isFinite(points) ? formatDecimal(points) : null, isBold: true },
	];
}

/** Gives more width to the column with the longer texts, within limits that suit the headers. */
function getColumnWeight(rows, columnIndex) {
	const meanLength = meanBy(rows, (row) => row[columnIndex].text.length);
	return clamp(meanLength, 25, 60);
}

/** The header is repeated on each page, where its date tells which evaluation continues. */
export function formatAnswerTable(result) {
	const rows = listPrintedItems(result).map((item) => formatRow(item, result));
	const hasPoints = rows.some((row) => row.at(-1).text !== null);
	const date = formatDate(result.evaluation.date);
	const columns = [
		{ title: i18n.t('reports.letter.item'), weight: getColumnWeight(rows, 0) },
		{ title: i18n.t('reports.letter.answerOn', { date }), weight: getColumnWeight(rows, 1) },
		hasPoints && { title: i18n.t('reports.letter.points'), weight: 8, anchor: 'end' },
	].filter(Boolean);
	return { type: 'table', columns, rows: rows.map((row) => row.slice(0, columns.length)) };
}
