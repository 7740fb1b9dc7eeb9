import { notifySpaceChanged } from '../sync/notifications.js';
import { listSpaces } from './spaceQueries.js';

/** Notifies the waiting pulls of everyone who shares a space with `userId`. */
export async function notifyUserSpacesChanged(database, userId) {
	for (const space of await listSpaces(database, userId)) {
		await notifySpaceChanged(database, space.id);
	}
}
