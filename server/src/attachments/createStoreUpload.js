import { createHash } from 'node:crypto';
import { buildRecord } from '@curvalis/domain/sync/buildRecord';
import { createTransactionQueue } from '../database/createTransactionQueue.js';
import { recordRevisions } from '../history/recordRevisions.js';
import { HttpError } from '../http/HttpError.js';
import { findRecord } from '../records/recordQueries.js';
import { lockSpaceCounter, writeSpaceRecords } from '../records/spaceWrites.js';
import { findBlob, insertBlob, isBlobLinked, linkBlob } from './blobQueries.js';
import { checkChunks, checkDeclaredFile } from './checkContent.js';
import { deleteBlob } from './deleteBlobs.js';
import { authorizeUpload, requireDocumentEditor } from './uploadAccess.js';
import { deleteUpload, findUpload } from './uploadQueries.js';

/** A stored attachment stands for its upload, so that a PUT can be repeated. */
async function requireUpload(pool, uploadKey) {
	await requireDocumentEditor(pool, uploadKey);
	const upload =
		(await findUpload(pool, uploadKey)) ??
		(await findRecord(pool, uploadKey.spaceId, 'attachment', uploadKey.id));
	if (upload?.authorId !== uploadKey.authorId || upload.deletedAt) {
		throw new HttpError(404, 'not_found', `The user has no upload ${uploadKey.id}`);
	}
	await authorizeUpload(pool, upload);
	return upload;
}

async function* hashChunks(chunks, hash) {
	for await (const chunk of chunks) {
		hash.update(chunk);
		yield chunk;
	}
}

async function checkBytesAreUnchanged(database, { id, spaceId, authorId }, sha256) {
	const storedBlob = await findBlob(database, { attachmentId: id, userId: authorId, spaceId });
	if (storedBlob?.sha256 !== sha256) {
		throw new HttpError(409, 'already_exists', `The bytes of attachment ${id} cannot be replaced`);
	}
}

async function commitUpload(client, upload, blob) {
	const { id, spaceId, authorId, createdAt, ...values } = upload;
	const version = (await lockSpaceCounter(client, spaceId)) + 1;
	// The permissions or the patient may have changed while the bytes arrived.
	const { attachment } = await authorizeUpload(client, upload);
	if (attachment) {
		await checkBytesAreUnchanged(client, upload, blob.sha256);
		return attachment;
	}

	const change = { spaceId, entity: 'attachment', entityId: id, createdAt };
	const record = buildRecord(undefined, change, { ...values, version }, { userId: authorId });
	await writeSpaceRecords(client, spaceId, {
		changedRecords: { attachment: [record] },
		counter: version,
	});
	await recordRevisions(client, { spaceId, authorId }, [{ change, record }]);
	await linkBlob(client, blob, id);
	await deleteUpload(client, upload);
	return record;
}

/**
 * Returns `storeUpload({ spaceId, id, authorId }, { chunks, contentLength })`, which resolves to
 * the attachment. The space is locked only once all of the bytes are in the blob store.
 */
export function createStoreUpload(dependencies) {
	const { pool, clock, blobStore } = dependencies;
	const enqueueTransaction = createTransactionQueue(pool);

	return async function storeUpload(uploadKey, { chunks, contentLength }) {
		const { spaceId } = uploadKey;
		const upload = await requireUpload(pool, uploadKey);
		checkDeclaredFile({ mime: upload.mime, sizeBytes: contentLength });

		const blob = await insertBlob(pool, { spaceId, now: clock.now() });
		try {
			const hash = createHash('sha256');
			await blobStore.writeBlob(blob, hashChunks(checkChunks(chunks, upload), hash));
			const completeBlob = { ...blob, sha256: hash.digest('hex') };
			return await enqueueTransaction(spaceId, (client) =>
				commitUpload(client, upload, completeBlob),
			);
		} finally {
			// Read back, because a commit can succeed although its response is lost.
			if (!(await isBlobLinked(pool, blob))) await deleteBlob(dependencies, blob);
		}
	};
}
