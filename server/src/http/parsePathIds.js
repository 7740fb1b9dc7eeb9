import { idSchema } from '@curvalis/domain/schemas/fields';
import { z } from 'zod';

const pathIdsSchema = z.record(z.string(), idSchema);

/** Returns the path parameters of `request`, each of which must be a UUID. */
export function parsePathIds(request) {
	return pathIdsSchema.parse({ ...request.params });
}
