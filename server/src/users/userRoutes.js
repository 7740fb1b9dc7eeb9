import { profileSchema } from '@curvalis/domain/schemas/user';
import { Router } from 'express';
import { notifyUserSpacesChanged } from '../spaces/notifyUserSpacesChanged.js';
import { updateProfile } from './userQueries.js';

const profileUpdateSchema = profileSchema.partial();

export function createUserRouter({ pool }) {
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

	return router;
}
