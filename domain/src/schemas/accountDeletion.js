import { z } from 'zod';
import { emailSchema } from './user.js';

/** Deleting an account is confirmed by typing its address, `accountEmail`. */
export function createAccountDeletionSchema(accountEmail) {
	return z.object({
		email: emailSchema.refine((email) => email === accountEmail, 'not_account_email'),
	});
}
