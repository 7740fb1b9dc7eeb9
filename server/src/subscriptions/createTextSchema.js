import { z } from 'zod';

/** Returns a schema that yields `parse(text)`. `message` replaces its error, which can quote a secret. */
export function createTextSchema(parse, message) {
	return z.string().transform((text, context) => {
		try {
			return parse(text);
		} catch {
			context.addIssue({ code: 'custom', message });
			return z.NEVER;
		}
	});
}
