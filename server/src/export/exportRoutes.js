import { millisecondsInMinute, secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { createRateLimit } from '../http/createRateLimit.js';
import { parsePathIds } from '../http/parsePathIds.js';
import { sendChunks } from '../http/sendChunks.js';
import { requireOwner } from '../members/spaceAccess.js';
import { findSpace } from '../spaces/spaceQueries.js';
import { createZipStream } from './createZipStream.js';
import { generateSpaceFiles } from './generateSpaceFiles.js';
import { openPatientExport } from './openPatientExport.js';

export const MAX_SPACE_EXPORTS_PER_HOUR = 20;
/** Frees the memory of an export whose client has stopped reading. */
const IDLE_TIMEOUT_MS = 5 * millisecondsInMinute;

function sendExport(response, fileName, chunks) {
	response.setTimeout(IDLE_TIMEOUT_MS);
	return sendChunks(response.attachment(fileName), chunks);
}

export function createExportRouter(dependencies) {
	const { pool, clock } = dependencies;
	const exportsPerSpace = createRateLimit({
		pool,
		name: 'space_exports',
		limit: MAX_SPACE_EXPORTS_PER_HOUR,
		windowSeconds: secondsInHour,
	});
	const router = Router();

	router.get('/spaces/:spaceId/patients/:patientId/export', async (request, response) => {
		const { spaceId, patientId } = parsePathIds(request);
		const userId = request.user.id;
		const chunks = await openPatientExport(dependencies, { spaceId, patientId, userId });
		await recordAuditEvent(pool, {
			spaceId,
			actorId: userId,
			action: 'patient_exported',
			patientId,
		});
		await sendExport(response, 'bundle.json', chunks);
	});

	router.get('/spaces/:spaceId/export', async (request, response) => {
		const { spaceId } = parsePathIds(request);
		const userId = request.user.id;
		const space = await findSpace(pool, { spaceId, userId });
		await requireOwner(pool, { spaceId, userId });
		await exportsPerSpace.consume(spaceId);
		await recordAuditEvent(pool, { spaceId, actorId: userId, action: 'space_exported' });
		const files = generateSpaceFiles(dependencies, { space, userId });
		await sendExport(response, 'space.zip', createZipStream(files, clock.now()));
	});

	return router;
}
