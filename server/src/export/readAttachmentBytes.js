import { openAttachment } from '../attachments/openAttachment.js';

/** Yields the chunks of `attachment`. Throws if it was deleted or hidden since the export began. */
export async function* readAttachmentBytes(dependencies, { id, spaceId }, userId) {
	const { chunks } = await openAttachment(dependencies, { attachmentId: id, spaceId, userId });
	yield* chunks;
}
