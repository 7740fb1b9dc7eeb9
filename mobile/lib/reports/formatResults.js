import { getScoreChange } from '@curvalis/domain/evaluations/getScoreChange';
import { getStoredBand } from '@curvalis/domain/evaluations/getStoredBand';
import { formatDecimal } from '@curvalis/domain/scoring/formatAnswer';
import { formatTotal, formatTotalSuffix } from '@curvalis/domain/scoring/formatTotal';
import { PRIORITY_TONES } from '@/constants/tones';
import { formatDate } from '@/lib/formatDate';
import {
	appendOutcome,
	formatChangeAmount,
	formatMeasuredValue,
} from '@/lib/evaluations/formatScoreChange';
import { getChartFormatters } from '@/lib/evaluations/formatSeries';
import { i18n } from '@/lib/i18n';

function addTone(band) {
	return band && { ...band, tone: PRIORITY_TONES[band.priority] };
}

function formatCurve(series) {
	const { points, bands } = series;
	return {
		series: { ...series, bands: bands.map(addTone) },
		formatters: getChartFormatters(series),
		caption: i18n.t('reports.letter.curveCaption', {
			count: points.length,
			start: formatDate(points[0].date),
			end: formatDate(points.at(-1).date),
		}),
	};
}

function formatComparison(measure, change, { value, date }) {
	return {
		remark: appendOutcome(formatChangeAmount(change, measure), change),
		previous: i18n.t('reports.letter.previous', {
			value: formatMeasuredValue(measure, value),
			date: formatDate(date),
		}),
	};
}

function formatScore(score, { curves, hasAlerts }) {
	const { key, template, scale, total, band, change, previous } = score;
	const series = curves.find(({ subscaleKey }) => subscaleKey === key);
	const fields = {
		subscaleKey: key,
		label: key ? scale.label : i18n.t('reports.letter.result'),
		curve: series && formatCurve(series),
	};
	if (total === null) {
		return { ...fields, value: '–', remark: i18n.t('reports.letter.notCalculated') };
	}
	// "Watch and repeat" must not stand beside an alert that calls for action.
	const guidance = hasAlerts ? null : band?.description;
	return {
		...fields,
		value: formatTotal(scale, total),
		suffix: formatTotalSuffix(template, key),
		band: addTone(band),
		bandNote: guidance && i18n.t('reports.letter.bandNote', { guidance }),
		...(change && formatComparison(scale, change, { value: previous.total, date: previous.date })),
	};
}

function formatStoredResults(evaluation) {
	const { total } = evaluation;
	if (!Number.isFinite(total)) return [];
	const band = addTone(getStoredBand(evaluation));
	return [{ label: i18n.t('reports.letter.result'), value: formatDecimal(total), band }];
}

/** Returns the fields of a `result` element for the total and each subscale of an evaluation. */
export function formatResults({ evaluation, template, scores }, curves = []) {
	if (!template) return formatStoredResults(evaluation);
	const hasAlerts = evaluation.alerts.length > 0;
	return scores.map((score) => formatScore(score, { curves, hasAlerts }));
}

/** Returns "16 / 27" for an entry of `formatResults`. */
export function formatValue({ value, suffix }) {
	return [value, suffix].filter(Boolean).join(' ');
}

/** Returns the fields of a `result` element for the series of a form's number item. */
export function formatMeasurement(series) {
	const [previous, latest] = series.points.slice(-2);
	const change = getScoreChange(previous.value, latest.value, series.scoreDirection);
	return {
		label: series.label,
		value: formatDecimal(latest.value),
		suffix: series.unit,
		curve: formatCurve(series),
		...formatComparison(series, change, previous),
	};
}
