import { appointmentSchema } from '@curvalis/domain/schemas/appointment';
import { z } from 'zod';
import { dateTimeSchema, getDateTimeValues, resolveInstant } from '@/lib/dateTimeForm';

const DEFAULT_DURATION_MINUTES = 30;

export function getNewAppointmentFormValues({ date, practitionerId }) {
	return {
		date,
		time: '',
		durationMin: String(DEFAULT_DURATION_MINUTES),
		practitionerId,
		note: '',
	};
}

export function getAppointmentFormValues({ start, durationMin, practitionerId, note }) {
	return { ...getDateTimeValues(start), durationMin: String(durationMin), practitionerId, note };
}

/** The text of the duration field, parsed to minutes. */
export const durationTextSchema = z
	.string()
	.regex(/^\d+$/, 'invalid_duration')
	.transform(Number)
	.refine(
		(minutes) => appointmentSchema.shape.durationMin.safeParse(minutes).success,
		'invalid_duration',
	);

/** Returns the schema that turns form values into an appointment payload, less its `patientId`. */
export function createAppointmentFormSchema(originalStart) {
	const { practitionerId, note } = appointmentSchema.shape;
	return dateTimeSchema
		.extend({ durationMin: durationTextSchema, practitionerId, note })
		.transform(({ date, time, ...values }, context) => ({
			...values,
			start: resolveInstant({ date, time }, originalStart, context),
		}));
}
