import { createRequiredTextSchema } from './fields.js';

/** Returns the schema of a required, trimmed, single-line name of up to `maxLength` characters. */
export function createNameSchema(maxLength) {
	return createRequiredTextSchema(maxLength).regex(/^\P{Cc}*$/u, 'invalid_characters');
}
