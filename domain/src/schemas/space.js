import { z } from 'zod';
import { normalizeText } from '../text/normalizeText.js';
import { createNameSchema } from './name.js';

export const MAX_SPACE_NAME_LENGTH = 60;

export const spaceSchema = z.object({ name: createNameSchema(MAX_SPACE_NAME_LENGTH) });

/** Requires `spaceName` to be typed again. Letter case and accents may differ. */
export function createSpaceDeletionSchema(spaceName) {
	const isMatch = (name) => name !== '' && normalizeText(name) === normalizeText(spaceName);
	return z.object({ name: z.string().trim().refine(isMatch, 'space_name_mismatch') });
}
