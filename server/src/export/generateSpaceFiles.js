import { formatCsv, formatCsvRows } from '@curvalis/domain/csv/formatCsv';
import { buildAttachmentPath, buildPatientDirectory } from '@curvalis/domain/export/archivePaths';
import { EVALUATION_TABLE, PATIENT_TABLE } from '@curvalis/domain/export/csvTables';
import { buildBundle } from '../fhir/buildBundle.js';
import { formatBundle } from './formatBundle.js';
import { generatePatientBatches } from './generatePatientBatches.js';
import { readAttachmentBytes } from './readAttachmentBytes.js';

export const CSV_BATCH_SIZE = 200;
const BUNDLE_BATCH_SIZE = 25;

async function* generateCsv(dependencies, access, { header, entities, listRows }) {
	yield formatCsv(header);
	const options = { ...access, entities, batchSize: CSV_BATCH_SIZE };
	for await (const batch of generatePatientBatches(dependencies, options)) {
		yield formatCsvRows(batch.flatMap(listRows));
	}
}

function* generatePatientFiles(dependencies, patientRecord, userId) {
	const { patient, records } = patientRecord;
	const directory = buildPatientDirectory(patient);
	const pathsByAttachment = new Map(
		records.attachment.map((attachment, index) => [
			attachment,
			buildAttachmentPath(attachment, index),
		]),
	);
	const bundle = buildBundle(patientRecord, {
		publicUrl: dependencies.config.publicUrl,
		now: dependencies.clock.now(),
		getFileContent: (attachment) => ({ url: encodeURI(pathsByAttachment.get(attachment)) }),
	});
	yield { name: `${directory}/bundle.json`, chunks: [formatBundle(bundle)] };
	for (const [attachment, path] of pathsByAttachment) {
		yield {
			name: `${directory}/${path}`,
			chunks: readAttachmentBytes(dependencies, attachment, userId),
		};
	}
}

/** Yields `{ name, chunks }` for each file of the export. `access` is `{ space, userId }`. */
export async function* generateSpaceFiles(dependencies, access) {
	yield { name: 'patients.csv', chunks: generateCsv(dependencies, access, PATIENT_TABLE) };
	yield { name: 'evaluations.csv', chunks: generateCsv(dependencies, access, EVALUATION_TABLE) };
	const options = { ...access, batchSize: BUNDLE_BATCH_SIZE };
	for await (const batch of generatePatientBatches(dependencies, options)) {
		for (const patientRecord of batch) {
			yield* generatePatientFiles(dependencies, patientRecord, access.userId);
		}
	}
}
