import { z } from 'zod';
import { freeTextSchema, idSchema } from './fields.js';

export const noteSchema = z.object({
	patientId: idSchema,
	text: freeTextSchema.regex(/\S/, 'required'),
});
