import { getInstant } from '@curvalis/domain/calendar/localTime';
import { dateSchema } from '@curvalis/domain/schemas/fields';
import { z } from 'zod';
import { formatIsoDate, formatTime } from '@/lib/formatDate';

/** The form fields `date` and `time`. An hour without minutes means that hour exactly. */
export const dateTimeSchema = z.object({
	date: dateSchema,
	time: z
		.string()
		.transform((time) => (time.length === 2 ? `${time}:00` : time))
		.pipe(z.iso.time({ precision: z.TimePrecision.Minute, error: 'invalid_time' })),
});

export function getDateTimeValues(instant) {
	return { date: formatIsoDate(instant), time: formatTime(instant) };
}

/**
 * For a zod transform: returns the instant of `date` and `time`, or adds an issue to `context`.
 * Unchanged fields give `originalInstant`, which may have seconds or lie in a repeated hour.
 */
export function resolveInstant({ date, time }, originalInstant, context) {
	const original = originalInstant && getDateTimeValues(originalInstant);
	if (original?.date === date && original?.time === time) return originalInstant;

	const instant = getInstant(date, time);
	if (!instant) context.addIssue({ code: 'custom', path: ['time'], message: 'nonexistent_time' });
	return instant;
}
