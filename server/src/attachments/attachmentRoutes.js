import { finished } from 'node:stream';
import { attachmentSchema } from '@curvalis/domain/schemas/attachment';
import { idSchema, instantSchema } from '@curvalis/domain/schemas/fields';
import { sanitizeJson } from '@curvalis/domain/sync/sanitizeJson';
import express, { Router } from 'express';
import { z } from 'zod';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { parsePathIds } from '../http/parsePathIds.js';
import { sendChunks } from '../http/sendChunks.js';
import { announceUpload } from './announceUpload.js';
import { createStoreUpload } from './createStoreUpload.js';
import { openAttachment } from './openAttachment.js';
import { readChunks } from './readChunks.js';

const uploadSchema = attachmentSchema.extend({
	id: idSchema,
	spaceId: idSchema,
	// Without a maximum, so that a file over the limit is a 413 and not a 400.
	sizeBytes: z.int().min(1),
	// When the file was added on the device, which may have been offline.
	createdAt: instantSchema.optional(),
});

const downloadQuerySchema = z.object({ spaceId: idSchema.optional() });

/** A phone reads the response only once it has sent its whole body, so the rest is discarded. */
function discardBody(error, request, _response, next) {
	request.resume();
	// Responding at once would close this connection while the client is still writing.
	if (request.get('Connection') === 'close') finished(request, () => next(error));
	else next(error);
}

/** Must come before any body parser, which would consume bytes that are declared as JSON. */
export function createAttachmentRouter(dependencies) {
	const storeUpload = createStoreUpload(dependencies);
	const router = Router();

	router.post('/attachments', express.json(), async (request, response) => {
		const upload = { ...sanitizeJson(uploadSchema.parse(request.body)), authorId: request.user.id };
		const attachment = await announceUpload(dependencies, upload);
		const uploadUrl = `${dependencies.config.publicUrl}/spaces/${upload.spaceId}/uploads/${upload.id}`;
		response.status(201).json({ attachment, uploadUrl });
	});

	async function receiveBytes(request, response) {
		const attachment = await storeUpload(
			{ ...parsePathIds(request), authorId: request.user.id },
			{ chunks: readChunks(request), contentLength: Number(request.get('Content-Length') ?? 0) },
		);
		response.json({ attachment: { ...attachment, uploadState: 'stored' } });
	}

	router.put('/spaces/:spaceId/uploads/:id', receiveBytes, discardBody);

	router.get('/attachments/:attachmentId', async (request, response) => {
		const { attachment, chunks } = await openAttachment(dependencies, {
			...parsePathIds(request),
			...downloadQuerySchema.parse(request.query),
			userId: request.user.id,
		});
		await recordAuditEvent(dependencies.pool, {
			spaceId: attachment.spaceId,
			actorId: request.user.id,
			action: 'attachment_downloaded',
			patientId: attachment.patientId,
			entity: 'attachment',
			entityId: attachment.id,
		});
		// No file name: a title can identify the patient.
		response.attachment().type(attachment.mime).set('Content-Length', attachment.sizeBytes);
		await sendChunks(response, chunks);
	});

	return router;
}
