/**
 * A file that cannot be used. `code` is `payload_too_large`, `unsupported_media_type` or
 * `file_unreadable`. `file` has what is known of its `name`, `mime` and `sizeBytes`.
 */
export class FileError extends Error {
	constructor(code, message, { file, cause } = {}) {
		super(message, { cause });
		this.name = 'FileError';
		this.code = code;
		this.file = file;
	}
}
