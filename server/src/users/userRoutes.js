import { createAccountDeletionSchema } from '@curvalis/domain/schemas/accountDeletion';
import { profileSchema } from '@curvalis/domain/schemas/user';
import { Router } from 'express';
import { notifyUserSpacesChanged } from '../spaces/notifyUserSpacesChanged.js';
import { deleteAccount } from './deleteAccount.js';
import { updateProfile } from './userQueries.js';

const profileUpdateSchema = profileSchema.partial();

export function createUserRouter({ pool, clock }) {
	const router = Router();

	router.get('/me', (request, response) => {
		response.json({ user: request.user });
	});

	router.patch('/me', async (request, response) => {
		const profile = profileUpdateSchema.parse(request.body);
		const user = await updateProfile(pool, request.user.id, profile);
		// A pulled space carries the names of its members.
		await notifyUserSpacesChanged(pool, user.id);
		response.json({ user });
	});

	router.delete('/me', async (request, response) => {
		createAccountDeletionSchema(request.user.email).parse(request.body);
		await deleteAccount({ pool, clock }, request.user);
		response.status(204).end();
	});

	return router;
}
