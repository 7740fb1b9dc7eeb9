// Files with a real signature followed by `text`, which lets a test find their plaintext.

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** With `sizeBytes`, the content is repeated or cut to that length. */
export function buildPdfBytes(text = 'Discharge letter', sizeBytes) {
	const content = `%PDF-1.7\n${text}\n`;
	return sizeBytes ? Buffer.alloc(sizeBytes, content) : Buffer.from(content);
}

export function buildJpegBytes(text = 'Wound on the left heel') {
	return Buffer.concat([Buffer.from(JPEG_SIGNATURE), Buffer.from(text)]);
}

export function hasJpegSignature(bytes) {
	return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}
