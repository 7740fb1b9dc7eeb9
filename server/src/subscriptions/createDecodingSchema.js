import { z } from 'zod';

/** Returns a schema that yields `decode(text)`. `message` replaces its error, which can quote a secret. */
export function createDecodingSchema(decode, message) {
	return z.string().transform((text, context) => {
		try {
			return decode(text);
		} catch {
			context.addIssue({ code: 'custom', message });
			return z.NEVER;
		}
	});
}
