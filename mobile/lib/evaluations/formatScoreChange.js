import { formatTotal } from '@curvalis/domain/scoring/formatTotal';
import { differenceInCalendarMonths, format, isSameDay } from 'date-fns';
import { formatShortDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

// A `measure` has `unit` and `decimalPlaces`: a template, a subscale, a series or an item.

/** Returns "9.8 s". */
export function formatMeasuredValue(measure, value) {
	return [formatTotal(measure, value), measure.unit].filter(Boolean).join(' ');
}

/** Returns "Down 2.2 s". */
export function formatChangeAmount(change, measure) {
	return i18n.t(`charts.change.${change.direction}`, {
		amount: formatMeasuredValue(measure, change.amount),
	});
}

/** Appends "· better" or "· worse" to `text` where `change` has an outcome. */
export function appendOutcome(text, change) {
	return change.outcome ? i18n.t(`charts.change.${change.outcome}`, { change: text }) : text;
}

function formatChangeSince({ change, measure, since, now }, formatSinceDate) {
	const key = isSameDay(since, now) ? 'charts.change.today' : 'charts.change.since';
	return i18n.t(key, {
		change: formatChangeAmount(change, measure),
		date: formatSinceDate(since, now),
	});
}

function formatPeriodStart(date, now) {
	const monthCount = differenceInCalendarMonths(now, date);
	if (monthCount === 0) return formatShortDate(date, now);
	return format(date, monthCount < 12 ? 'MMMM' : 'MMM yyyy');
}

/** Returns "Up 4 since 19 Nov · worse". */
export function formatScoreChange({ change, measure, since, now }) {
	return appendOutcome(formatChangeSince({ change, measure, since, now }, formatShortDate), change);
}

/** Returns "Up 8 since July". */
export function formatTrend({ change, measure, since, now }) {
	return formatChangeSince({ change, measure, since, now }, formatPeriodStart);
}
