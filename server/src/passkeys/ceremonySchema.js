import { z } from 'zod';
import { deviceNameSchema } from '../auth/deviceNameSchema.js';

// WebAuthn limits a credential id to 1,023 bytes.
const MAX_ENCODED_ID_LENGTH = 1364;
const encodedIdSchema = z.string().max(MAX_ENCODED_ID_LENGTH).pipe(z.base64url());

/** The body that ends a registration or a sign-in. SimpleWebAuthn checks the rest of `credential`. */
export const ceremonySchema = z.object({
	challenge: encodedIdSchema,
	credential: z.looseObject({ id: encodedIdSchema }),
	deviceName: deviceNameSchema,
});
