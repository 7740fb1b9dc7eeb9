import { differenceInCalendarDays, parseISO } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';

const MAX_AGE_IN_MONTHS = 23;

/** Returns the completed years between two YYYY-MM-DD dates. */
export function getAgeInYears(birthDate, currentDate) {
	return Math.floor(getAgeInMonths(birthDate, currentDate) / monthsInYear);
}

/**
 * Returns `{ value, unit }` in the clinical convention: 'days' in the first month, 'months' until
 * the second birthday, then 'years'. Both parameters are YYYY-MM-DD dates.
 */
export function getAge(birthDate, currentDate) {
	const monthCount = getAgeInMonths(birthDate, currentDate);
	if (monthCount > MAX_AGE_IN_MONTHS) {
		return { value: getAgeInYears(birthDate, currentDate), unit: 'years' };
	}
	if (monthCount > 0) return { value: monthCount, unit: 'months' };
	const dayCount = differenceInCalendarDays(parseISO(currentDate), parseISO(birthDate));
	// birthDate is tomorrow for a newborn who was registered in a time zone further east.
	return { value: Math.max(dayCount, 0), unit: 'days' };
}

// Integer arithmetic: a Date is an hour late where daylight saving time skips midnight.
function getAgeInMonths(birthDate, currentDate) {
	const [birthYear, birthMonth, birthDay] = birthDate.split('-').map(Number);
	const [year, month, day] = currentDate.split('-').map(Number);
	const calendarMonthCount = (year - birthYear) * monthsInYear + month - birthMonth;
	return Math.max(day < birthDay ? calendarMonthCount - 1 : calendarMonthCount, 0);
}
