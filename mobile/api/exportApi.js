import { ARCHIVE_FORMAT, BUNDLE_FORMAT } from '@curvalis/domain/export/exportFormats';

// Each function returns `{ path, extension, mime, trailer }` for `downloadExport`.

export function buildPatientExportRequest({ spaceId, id }) {
	return { ...BUNDLE_FORMAT, path: `/spaces/${spaceId}/patients/${id}/export` };
}

export function buildSpaceExportRequest({ id }) {
	return { ...ARCHIVE_FORMAT, path: `/spaces/${id}/export` };
}
