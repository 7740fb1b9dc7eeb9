import { createHash } from 'node:crypto';
import { format, min, parse, subDays } from 'date-fns';

/** Returns the UUID derived from `names`, so that every run of the seed uses the same ids. */
export function getSeedId(...names) {
	const digest = createHash('sha256').update(names.join('/')).digest('hex');
	return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns the calendar date `dayCount` days before today, as YYYY-MM-DD. */
export function getPastDate(dayCount) {
	return format(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

/** Returns the ISO instant of `time` (HH:mm) `dayCount` days ago, never later than now. */
export function getPastInstant(dayCount, time = '09:30') {
	const now = new Date();
	return min([parse(time, 'HH:mm', subDays(now, dayCount)), now]).toISOString();
}
