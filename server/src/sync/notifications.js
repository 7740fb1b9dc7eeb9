/** The payload of a notification on this channel is a space id or a user id. */
export const CHANGE_CHANNEL = 'sync_changes';

async function notifyTopic(database, topic) {
	await database.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, topic]);
}

/** Notifies the waiting pulls of the space's members when the current transaction commits. */
export function notifySpaceChanged(database, spaceId) {
	return notifyTopic(database, spaceId);
}

/** Notifies one user's waiting pulls, which do not yet listen to a space that the user just gained. */
export function notifyUserChanged(database, userId) {
	return notifyTopic(database, userId);
}
