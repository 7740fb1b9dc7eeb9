import { MAX_ATTACHMENT_BYTES } from '../schemas/attachment.js';
import { ATTACHMENT_MIMES } from './fileTypes.js';

/** Returns why a file cannot be an attachment, or null when it can. */
export function getFileErrorCode({ mime, sizeBytes }) {
	if (sizeBytes > MAX_ATTACHMENT_BYTES) return 'payload_too_large';
	if (!ATTACHMENT_MIMES.includes(mime)) return 'unsupported_media_type';
	return null;
}
