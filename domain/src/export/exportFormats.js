// The last `byteCount` bytes of a complete file start with the `signature` of its trailer.

export const BUNDLE_FORMAT = {
	extension: 'json',
	mime: 'application/json',
	// Each entry is on a line of its own, so no other line starts with a bracket.
	trailer: { signature: '\n]}\n', byteCount: 4 },
};

export const ARCHIVE_FORMAT = {
	extension: 'zip',
	mime: 'application/zip',
	// The end of central directory record.
	trailer: { signature: 'PK\x05\x06', byteCount: 22 },
};
