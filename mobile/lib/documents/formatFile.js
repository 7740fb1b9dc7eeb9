import { getFileExtension } from '@curvalis/domain/attachments/fileTypes';
import { MAX_ATTACHMENT_BYTES } from '@curvalis/domain/schemas/attachment';
import { formatDate } from '@/lib/formatDate';
import { i18n } from '@/lib/i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/**
 * Returns "340 KB" or "25.1 MB". It rounds up, so a file over a limit never reads as equal to it.
 */
export function formatFileSize(sizeBytes) {
	return sizeBytes < MEGABYTE
		? i18n.t('documents.size.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
		: i18n.t('documents.size.megabytes', { size: Math.ceil((10 * sizeBytes) / MEGABYTE) / 10 });
}

/** Returns "PDF · 340 KB". */
export function formatFileDetails({ mime, sizeBytes }) {
	return `${getFileExtension(mime).toUpperCase()} · ${formatFileSize(sizeBytes)}`;
}

/** Returns "Photo · 6 Jan 2027". */
export function formatAttachmentDetails({ kind, createdAt }) {
	return `${i18n.t(`fields.kind.${kind}`)} · ${formatDate(createdAt)}`;
}

/** Returns the user's text for a FileError that has a `file`, with that file's size or type. */
export function formatFileError({ code, file }) {
	const extension = file.name?.match(/\.(\w{1,8})$/)?.[1].toUpperCase();
	return i18n.t(`documents.errors.${code}`, {
		size: formatFileSize(file.sizeBytes),
		limit: formatFileSize(MAX_ATTACHMENT_BYTES),
		type: extension || file.mime || i18n.t('documents.errors.unknownType'),
	});
}
