import { z } from 'zod';
import { freeTextSchema, idSchema, instantSchema } from './fields.js';

export const MAX_DURATION_MINUTES = 24 * 60;

export const appointmentSchema = z.object({
	patientId: idSchema,
	start: instantSchema,
	durationMin: z.int('required').min(1, 'out_of_range').max(MAX_DURATION_MINUTES, 'out_of_range'),
	note: freeTextSchema.default(''),
	practitionerId: idSchema.nullable().default(null),
});
