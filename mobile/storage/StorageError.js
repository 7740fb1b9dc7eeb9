/** A write that the device refused, usually because its storage is full. */
export class StorageError extends Error {
	constructor(message, options) {
		super(message, options);
		this.name = 'StorageError';
		this.code = 'storage_failed';
	}
}
