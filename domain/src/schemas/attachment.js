import { z } from 'zod';
import { SECTIONS } from '../permissions/permissions.js';
import { createRequiredTextSchema, idSchema } from './fields.js';

export const ATTACHMENT_KINDS = ['photo', 'scan', 'document', 'report'];
export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

export const attachmentSchema = z.object({
	patientId: idSchema,
	kind: z.enum(ATTACHMENT_KINDS, 'required'),
	title: createRequiredTextSchema(200),
	mime: createRequiredTextSchema(100),
	sizeBytes: z.int('required').min(1, 'required').max(MAX_ATTACHMENT_BYTES, 'too_large'),
	// For a report, null stands for every section.
	sourceSections: z.array(z.enum(SECTIONS)).max(SECTIONS.length).nullable().default(null),
});
