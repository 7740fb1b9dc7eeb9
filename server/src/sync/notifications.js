/** The payload of a notification on this channel is a space id or a user id. */
export const CHANGE_CHANNEL = 'sync_changes';

async function notifyTopic(database, topic) {
	await database.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, topic]);
}

/** Wakes the waiting pulls of the space's members when the current transaction commits. */
export function notifySpaceChanged(database, spaceId) {
	return notifyTopic(database, spaceId);
}

/** Wakes one user's waiting pulls, as is needed when they gain a space that they do not pull yet. */
export function notifyUserChanged(database, userId) {
	return notifyTopic(database, userId);
}
