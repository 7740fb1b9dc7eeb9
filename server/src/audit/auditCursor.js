import { instantSchema } from '@curvalis/domain/schemas/fields';
import { z } from 'zod';

const SEPARATOR = '_';

/** Returns the cursor of the events that come after `event` in the list. */
export function formatAuditCursor({ occurredAt, id }) {
	return [occurredAt.toISOString(), id].join(SEPARATOR);
}

export const auditCursorSchema = z
	.string()
	.transform((cursor) => cursor.split(SEPARATOR))
	.pipe(z.tuple([instantSchema, z.string().regex(/^\d{1,18}$/)]))
	.transform(([occurredAt, id]) => ({ occurredAt: new Date(occurredAt), id }));
