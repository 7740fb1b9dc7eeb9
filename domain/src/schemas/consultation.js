import { z } from 'zod';
import {
	createOptionalTextSchema,
	createSetSchema,
	freeTextSchema,
	idSchema,
	instantSchema,
} from './fields.js';

export const consultationSchema = z.object({
	patientId: idSchema,
	date: instantSchema,
	reason: createOptionalTextSchema(1000),
	note: freeTextSchema.default(''),
	evaluationIds: createSetSchema(idSchema, 200),
	attachmentIds: createSetSchema(idSchema, 200),
});
