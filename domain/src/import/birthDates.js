import { normalizeText } from '../text/normalizeText.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES = [
	'january jan janvier janv',
	'february feb fevrier fevr fev',
	'march mar mars',
	'april apr avril avr',
	'may mai',
	'june jun juin',
	'july jul juillet juill juil',
	'august aug aout aou',
	'september sept sep septembre',
	'october oct octobre',
	'november nov novembre',
	'december dec decembre',
];
const MONTHS_BY_NAME = new Map(
	MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, `${index + 1}`])),
);

const TIME =
	/(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?(?: ?(?:z|utc|[+-][\d:]{2,5}))?$/;
// Some systems export midnight east of Greenwich as a whole hour of the previous day in UTC.
const SHIFTED_MIDNIGHT = /[t ](?:1[3-9]|2[0-3]):00(?::00(?:\.0+)?)? ?(?:z|utc|\+00:?(?:00)?)$/;
const WEEKDAY = /^(?:[a-z]+day|[a-z]+di|dimanche),? /;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th|er)\b(?: of)?/;

// Each form names its parts. In the first two, `first` and `second` are the day and the month.
const DATE_FORMS = [
	/^(?<first>\d\d?)[/. -]+(?<second>\d\d?)[/. -]+(?<year>\d{4}|\d\d)$/,
	/^(?<first>\d\d)(?<second>\d\d)(?<year>(?:19|20)\d\d)$/,
	/^(?<year>\d{4})[/. -]+(?<month>\d\d?|[a-z]+)[/. -]+(?<day>\d\d?)$/,
	/^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
	/^(?<day>\d\d?)[/. -]*(?<month>[a-z]+)[/., -]*(?<year>\d{4}|\d\d)$/,
	/^(?<month>[a-z]+)[/. -]+(?<day>\d\d?)[/., -]+(?<year>\d{4}|\d\d)$/,
];

function splitDate(text) {
	if (text.length > MAX_DATE_LENGTH) return null;
	const dateText = normalizeText(text)
		.replace(TIME, '')
		.replace(WEEKDAY, '')
		.replace(ORDINAL_SUFFIX, '$1');
	return DATE_FORMS.find((form) => form.test(dateText))?.exec(dateText).groups ?? null;
}

/** Returns YYYY-MM-DD, or null. A two-digit year is the latest that is not after `currentDate`. */
function buildDate({ year, month, day }, currentDate) {
	const monthNumber = MONTHS_BY_NAME.get(month) ?? month;
	const monthAndDay = `${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
	let fullYear = Number(year.length === 2 ? currentDate.slice(0, 2) + year : year);
	if (year.length === 2 && `${fullYear}-${monthAndDay}` > currentDate) fullYear -= 100;
	// Date moves a day that does not exist into another month.
	const isValid =
		new Date(Date.UTC(fullYear, monthNumber - 1, day)).getUTCMonth() === monthNumber - 1;
	return isValid ? `${fullYear}-${monthAndDay}` : null;
}

/** Returns `{ dayFirst, monthFirst }`: the date that `text` means in each order, or null. */
export function getDateReadings(text, currentDate) {
	const parts = splitDate(text);
	if (!parts?.first) {
		const date = parts && buildDate(parts, currentDate);
		return { dayFirst: date, monthFirst: date };
	}
	const { year, first, second } = parts;
	return {
		dayFirst: buildDate({ year, month: second, day: first }, currentDate),
		monthFirst: buildDate({ year, month: first, day: second }, currentDate),
	};
}

export function hasTwoDigitYear(text) {
	return splitDate(text)?.year.length === 2;
}

/** Returns `{ value }` or the error `{ code }`. `dateOrder` is null when it is not known. */
export function readBirthDate(text, { currentDate, dateOrder }) {
	if (text === '') return { code: 'required' };
	// Spreadsheets count days from either 1900 or 1904, and the file does not say which.
	if (/^\d{5}([.,]\d+)?$/.test(text)) return { code: 'date_is_number' };

	const readings = getDateReadings(text, currentDate);
	const { dayFirst, monthFirst } = readings;
	if (!dayFirst && !monthFirst) return { code: 'invalid_date' };
	if (SHIFTED_MIDNIGHT.test(text.toLowerCase())) return { code: 'date_in_utc' };
	if (dateOrder) {
		return readings[dateOrder] ? { value: readings[dateOrder] } : { code: 'other_date_order' };
	}
	if (dayFirst && monthFirst && dayFirst !== monthFirst) return { code: 'ambiguous_date' };
	return { value: dayFirst ?? monthFirst };
}
