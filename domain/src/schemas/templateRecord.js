import { idSchema, instantSchema } from './fields.js';
import { templateSchema } from './template.js';

/** One published version of a custom template. Without `familyId` it starts a new family. */
export const templateRecordSchema = templateSchema.safeExtend({
	familyId: idSchema.nullish(),
	// The version that was edited, which is not the previous one when two members edit at once.
	baseTemplateId: idSchema.nullish(),
	archivedAt: instantSchema.nullable().default(null),
});
