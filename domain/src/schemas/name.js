import { z } from 'zod';

/** Returns the schema of a required, trimmed, single-line name of up to `maxLength` characters. */
export function createNameSchema(maxLength) {
	return z
		.string('required')
		.trim()
		.min(1, 'required')
		.max(maxLength, 'too_long')
		.regex(/^\P{Cc}*$/u, 'invalid_characters');
}
