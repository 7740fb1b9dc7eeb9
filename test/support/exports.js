import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

export function requestPatientExport(apiUser, { spaceId, id }) {
	return apiUser.get(`/spaces/${spaceId}/patients/${id}/export`);
}

/** The response's `body` is a Buffer. */
export function requestSpaceExport(apiUser, space) {
	return apiUser.get(`/spaces/${space.id}/export`).responseType('blob');
}

/** Returns a map of each file name in the zip to its bytes. yauzl refuses an unsafe name. */
export async function readZip(bytes) {
	const zipFile = await yauzl.fromBufferPromise(bytes, { strictFileNames: true });
	const files = new Map();
	for await (const entry of zipFile.eachEntry()) {
		files.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
	}
	return files;
}

export function listResources(bundle, resourceType) {
	const resources = (bundle.entry ?? []).map(({ resource }) => resource);
	return resources.filter((resource) => resource.resourceType === resourceType);
}

/** Returns the decoded content of each note and file in `bundle`. */
export function listDocumentTexts(bundle) {
	return listResources(bundle, 'DocumentReference').map(({ content: [{ attachment }] }) =>
		Buffer.from(attachment.data ?? '', 'base64').toString(),
	);
}
