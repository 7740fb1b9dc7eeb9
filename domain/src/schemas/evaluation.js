import { z } from 'zod';
import { MAX_TEXT_ANSWER_LENGTH } from '../scoring/readAnswer.js';
import { createRequiredTextSchema, idSchema, instantSchema } from './fields.js';

export const SIDES = ['left', 'right'];

// Only the shape is checked here. `scoreEvaluation` checks each answer against its item.
const answerSchema = z
	.union([
		z.number(),
		z.boolean(),
		z.string().max(MAX_TEXT_ANSWER_LENGTH, 'too_long'),
		z.array(z.int()).max(200),
	])
	.nullish();

export const evaluationSchema = z.object({
	patientId: idSchema,
	templateId: createRequiredTextSchema(100),
	templateVersion: z.int32('required').min(1),
	answers: z.record(z.string().max(100), answerSchema),
	date: instantSchema,
	side: z.enum(SIDES, 'required').nullable().default(null),
	reviewedAt: instantSchema.nullable().default(null),
});
