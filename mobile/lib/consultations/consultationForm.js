import { consultationSchema } from '@curvalis/domain/schemas/consultation';
import { dateTimeSchema, getDateTimeValues, resolveInstant } from '@/lib/dateTimeForm';

/** The fields of a consultation that its editor writes. The linked ids are not among them. */
export const EDITOR_FIELDS = ['date', 'reason', 'note'];

export function getConsultationFormValues({ date, reason, note }) {
	return { ...getDateTimeValues(date), originalDate: date, reason, note };
}

/** The first line of the note of `appointment`, if there is one, becomes the reason. */
export function getNewConsultationFormValues(now, appointment) {
	const [reason] = (appointment?.note ?? '').trim().split('\n');
	return getConsultationFormValues({ date: now, reason, note: '' });
}

/**
 * Returns the schema that turns form values into EDITOR_FIELDS. `originalDate` is accepted even if
 * it is in the future, because it may come from a device whose clock is ahead.
 */
export function createConsultationFormSchema(clock) {
	const { shape } = consultationSchema;
	return dateTimeSchema
		.extend({ originalDate: shape.date, reason: shape.reason, note: shape.note })
		.transform(({ date, time, originalDate, reason, note }, context) => {
			const instant = resolveInstant({ date, time }, originalDate, context);
			if (instant && instant !== originalDate && instant > clock.now().toISOString()) {
				context.addIssue({ code: 'custom', path: ['time'], message: 'time_in_future' });
			}
			return { date: instant, reason, note };
		});
}
