import { ENTITY_NAMES } from '@curvalis/domain/entities';
import { z } from 'zod';
import { HttpError } from '../http/HttpError.js';

const versionSchema = z.int().min(0);

// The device has every record up to `version`. `scan` is present between the pages of a longer
// range: up to `scan.toVersion`, the entities before `scan.entity` are complete, and that entity
// is complete up to `scan.afterVersion`.
const positionSchema = z.object({
	epoch: z.guid(),
	version: versionSchema,
	scan: z
		.object({ toVersion: versionSchema, entity: z.enum(ENTITY_NAMES), afterVersion: versionSchema })
		.optional(),
});

const cursorSchema = z.object({
	spacesHash: z.string(),
	positions: z.record(z.guid(), positionSchema),
});

export function encodeCursor(cursor) {
	return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Decodes the `since` parameter, which is absent on the first pull. */
export function decodeCursor(since) {
	if (!since) return { spacesHash: null, positions: {} };
	try {
		return cursorSchema.parse(JSON.parse(Buffer.from(since, 'base64url').toString()));
	} catch (cause) {
		throw new HttpError(400, 'validation_failed', 'since is not a cursor from GET /sync', {
			cause,
		});
	}
}
