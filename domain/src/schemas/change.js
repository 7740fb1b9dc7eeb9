import { z } from 'zod';
import { ENTITY_NAMES } from '../entities.js';
import { idSchema, instantSchema } from './fields.js';

export const MAX_CHANGES_PER_PUSH = 1000;

const fieldValuesSchema = z.record(z.string(), z.unknown());

/** The envelope of a change. Its `payload` is checked by the entity's schema when it is applied. */
export const changeSchema = z.object({
	id: idSchema,
	spaceId: idSchema,
	entity: z.enum(ENTITY_NAMES),
	entityId: idSchema,
	op: z.enum(['create', 'update', 'delete']),
	payload: fieldValuesSchema.nullish().transform((payload) => payload ?? {}),
	baseValues: fieldValuesSchema.nullish(),
	baseVersion: z.int().min(0),
	// In a delete: the conflicts about the record that had reached the device.
	seenConflictIds: z.array(idSchema).optional(),
	createdAt: instantSchema,
});
