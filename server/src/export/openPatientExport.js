import { randomUUID } from 'node:crypto';
import { StringDecoder } from 'node:string_decoder';
import { withSnapshot } from '../database/withSnapshot.js';
import { buildBundle } from '../fhir/buildBundle.js';
import { HttpError } from '../http/HttpError.js';
import { requireMembership } from '../members/spaceAccess.js';
import { findSpace } from '../spaces/spaceQueries.js';
import { formatBundle } from './formatBundle.js';
import { readAttachmentBytes } from './readAttachmentBytes.js';
import { readPatientRecords } from './readPatientRecords.js';

async function* encodeBase64(chunks) {
	const decoder = new StringDecoder('base64');
	for await (const chunk of chunks) yield decoder.write(chunk);
	yield decoder.end();
}

/** The Bundle is built with a placeholder for each file, whose bytes are then streamed in. */
async function* generateBundle(dependencies, patientRecord, userId) {
	const placeholder = randomUUID();
	const bundle = buildBundle(patientRecord, {
		publicUrl: dependencies.config.publicUrl,
		now: dependencies.clock.now(),
		getFileContent: () => ({ data: placeholder }),
	});
	const [firstPart, ...laterParts] = formatBundle(bundle).split(placeholder);
	yield firstPart;
	for (const [index, attachment] of patientRecord.records.attachment.entries()) {
		yield* encodeBase64(readAttachmentBytes(dependencies, attachment, userId));
		yield laterParts[index];
	}
}

/** Returns the chunks of a patient's Bundle, files included, as `userId` may view it. */
export async function openPatientExport(dependencies, { spaceId, patientId, userId }) {
	const { pool, catalogue } = dependencies;
	const [patientRecord] = await withSnapshot(pool, async (database) => {
		await requireMembership(database, { spaceId, userId });
		const space = await findSpace(database, { spaceId, userId });
		return readPatientRecords({ database, catalogue }, { space, patientIds: [patientId] });
	});
	if (!patientRecord) {
		throw new HttpError(404, 'not_found', `Space ${spaceId} has no patient ${patientId}`);
	}
	return generateBundle(dependencies, patientRecord, userId);
}
