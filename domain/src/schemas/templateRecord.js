import { idSchema, instantSchema } from './fields.js';
import { templateSchema } from './template.js';

/** One published version of a custom template. Without `familyId` it starts a new family. */
export const templateRecordSchema = templateSchema.safeExtend({
	familyId: idSchema.nullish(),
	archivedAt: instantSchema.nullable().default(null),
});
