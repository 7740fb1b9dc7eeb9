import { getSiteLabel } from '@curvalis/domain/evaluations/site';
import { formatTotal } from '@curvalis/domain/scoring/formatTotal';
import { differenceInYears, format, isSameDay } from 'date-fns';
import { formatDate, formatFullDateTime } from '@/lib/formatDate';
import { formatMeasuredValue } from '@/lib/evaluations/formatScoreChange';
import { i18n } from '@/lib/i18n';

/**
 * Returns "PHQ-9", "DASS-21 · Stress", "Weight" or "Grip (left)" for a series or an evaluation
 * group.
 */
export function formatSeriesTitle({ template, label, side, site }) {
	const title = [template?.abbreviation ?? template?.title, site, label]
		.filter(Boolean)
		.join(' · ');
	return side ? i18n.t(`charts.titleWithSide.${side}`, { title }) : title;
}

/** Returns the title of `evaluation`, with its side and site. */
export function formatEvaluationTitle(evaluation, template) {
	return formatSeriesTitle({
		template,
		label: !template && i18n.t('fields.entities.evaluation'),
		side: evaluation.side,
		site: getSiteLabel(evaluation, template),
	});
}

/** Returns the date of `entry`, with its time if another of `entries` is on the same day. */
export function formatDistinctDate(entry, entries) {
	const sharesDay = entries.some((other) => other !== entry && isSameDay(other.date, entry.date));
	return sharesDay ? formatFullDateTime(entry.date) : formatDate(entry.date);
}

/** Returns what a screen reader says for a point: "6 Jan 2027, 16, Moderately severe". */
export function describePoint(series, { date, value, band }) {
	return [formatDate(date), formatMeasuredValue(series, value), band?.label]
		.filter(Boolean)
		.join(', ');
}

/** Returns what a screen reader says for the whole curve. */
export function describeSeries(series) {
	const firstPoint = series.points[0];
	const lastPoint = series.points.at(-1);
	return i18n.t('charts.summary', {
		title: formatSeriesTitle(series),
		count: series.points.length,
		firstValue: formatMeasuredValue(series, firstPoint.value),
		firstDate: formatDate(firstPoint.date),
		lastValue: formatMeasuredValue(series, lastPoint.value),
		lastDate: formatDate(lastPoint.date),
	});
}

function getAxisDatePattern({ points }) {
	const startDate = points[0].date;
	const endDate = points.at(-1).date;
	if (isSameDay(startDate, endDate)) return 'd MMM, HH:mm';
	return differenceInYears(endDate, startDate) === 0 ? 'd MMM' : 'MMM yyyy';
}

/** Returns the text options of `getChartGeometry`. */
export function getChartFormatters(series) {
	const datePattern = getAxisDatePattern(series);
	return {
		formatValue: (value) => formatTotal(series, value),
		formatDate: (date) => format(date, datePattern),
		formatVersion: (versionNumber) => i18n.t('charts.version', { versionNumber }),
	};
}
