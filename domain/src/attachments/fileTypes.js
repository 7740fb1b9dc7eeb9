export const PDF_MIME = 'application/pdf';

/** The types that an attachment may have. SVG is left out, because it can hold scripts. */
const EXTENSIONS_BY_MIME = {
	[PDF_MIME]: 'pdf',
	'image/jpeg': 'jpg',
	'image/png': 'png',
	'image/heic': 'heic',
	'image/heif': 'heif',
	'image/webp': 'webp',
	'image/gif': 'gif',
};

export const ATTACHMENT_MIMES = Object.keys(EXTENSIONS_BY_MIME);

export function isImage({ mime }) {
	return mime.startsWith('image/');
}

export function getFileExtension(mime) {
	return EXTENSIONS_BY_MIME[mime];
}

export function hasPdfSignature(bytes) {
	return String.fromCharCode(...bytes.subarray(0, 4)) === '%PDF';
}
