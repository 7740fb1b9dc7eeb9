import { z } from 'zod';
import { AUDIT_KINDS } from '../audit/auditActions.js';
import { idSchema, instantSchema } from './fields.js';

export const MAX_DEVICE_EVENTS_PER_REQUEST = 500;

/** What only a device can know, because it needs no request to the server. */
export const deviceEventSchema = z.object({
	id: idSchema,
	action: z.enum(['patient_opened', 'attachment_shared', 'report_shared']),
	patientId: idSchema,
	attachmentId: idSchema.optional(),
	occurredAt: instantSchema,
});

/** `from` is inclusive and `to` exclusive. */
export const auditFilterSchema = z.object({
	patientId: idSchema.optional(),
	actorId: idSchema.optional(),
	kind: z.enum(AUDIT_KINDS).optional(),
	from: instantSchema.optional(),
	to: instantSchema.optional(),
});
