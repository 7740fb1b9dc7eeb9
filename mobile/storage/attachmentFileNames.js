// The files of one attachment are named `<file id>.original` and `<file id>.thumbnail`.

export const getFileId = ({ spaceId, id }) => `${spaceId}_${id}`;
export const parseFileId = (name) => name.split('.')[0];
export const getOriginalName = (attachment) => `${getFileId(attachment)}.original`;
export const getThumbnailName = (attachment) => `${getFileId(attachment)}.thumbnail`;

/** Returns the attachment of which a queued or rejected item may hold the only copy, or null. */
export function getUnsentAttachment({ entity, spaceId, change, record }) {
	if (entity !== 'attachment') return null;
	if (change?.op === 'create') return { ...change.payload, spaceId, id: change.entityId };
	return record ?? null;
}

/** Returns the file ids of the user's unsent attachments, which no purge may delete. */
export function listUnsentFileIds({ uploadItems, rejectedItems }) {
	const uploads = uploadItems.filter(({ deletedAt }) => !deletedAt);
	return [...uploads, ...rejectedItems.map(getUnsentAttachment).filter(Boolean)].map(getFileId);
}
