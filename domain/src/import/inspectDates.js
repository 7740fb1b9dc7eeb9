import { DATE_ORDERS, getDateReadings, hasTwoDigitYear } from './birthDates.js';

/**
 * Yields after each of `dateTexts`, and returns what they show about the file's dates:
 * - `provenOrder`: the order that dates such as 25/03/1980 prove, or null with none or both.
 * - `ambiguousDate`: `{ text, dayFirst, monthFirst }` for the first date with two meanings, or null.
 * - `hasTwoDigitYears`
 */
export function* inspectDates(dateTexts, currentDate) {
	const provenOrders = new Set();
	let ambiguousDate = null;
	let hasTwoDigitYears = false;
	for (const text of dateTexts) {
		const readings = getDateReadings(text, currentDate);
		const validOrders = DATE_ORDERS.filter((order) => readings[order]);
		if (validOrders.length === 1) provenOrders.add(validOrders[0]);
		else if (readings.dayFirst !== readings.monthFirst) ambiguousDate ??= { text, ...readings };
		hasTwoDigitYears ||= hasTwoDigitYear(text);
		yield;
	}
	const provenOrder = provenOrders.size === 1 ? [...provenOrders][0] : null;
	return { provenOrder, ambiguousDate, hasTwoDigitYears };
}
