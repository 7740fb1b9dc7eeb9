import { z } from 'zod';
import { instantSchema } from './fields.js';

/** The merge creates conflict records; a client only marks them resolved. */
export const conflictSchema = z.object({
	resolvedAt: instantSchema.nullable().default(null),
});
