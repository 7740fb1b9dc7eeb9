import { randomUUID } from 'node:crypto';
import { buildJpegBytes, buildPdfBytes } from './sampleFiles.js';

/** Returns the body of `POST /attachments` for a PDF of `patient`. */
export function buildUpload(patient, overrides) {
	return {
		id: randomUUID(),
		spaceId: patient.spaceId,
		patientId: patient.id,
		kind: 'document',
		title: 'Discharge letter',
		mime: 'application/pdf',
		sizeBytes: buildPdfBytes().length,
		...overrides,
	};
}

/** Returns the path of the upload URL, because a test server's PUBLIC_URL has no port. */
export async function announceUpload(apiUser, upload) {
	const response = await apiUser.post('/attachments', upload).expect(201);
	return new URL(response.body.uploadUrl).pathname;
}

/** Announces and uploads `bytes`, and returns the stored record. */
export async function uploadAttachment(
	apiUser,
	patient,
	{ bytes = buildPdfBytes(), ...values } = {},
) {
	const upload = buildUpload(patient, { ...values, sizeBytes: bytes.length });
	const response = await apiUser.put(await announceUpload(apiUser, upload), bytes).expect(200);
	const { uploadState, ...record } = response.body.attachment;
	return record;
}

export function uploadPhoto(apiUser, patient, values) {
	const photo = { kind: 'photo', title: 'Left heel', mime: 'image/jpeg', bytes: buildJpegBytes() };
	return uploadAttachment(apiUser, patient, { ...photo, ...values });
}

/** Adds a photo to the upload queue of a test device, and returns its record. */
export function savePhoto(device, patient, title = 'Left heel') {
	const values = { patientId: patient.id, kind: 'photo', title, mime: 'image/jpeg' };
	return device.getActions().createAttachment(values, buildJpegBytes());
}
