/**
 * Returns the record actions of `spaceId`, extended to attachments: `createAttachment`, and an
 * update or delete that goes to the upload queue for as long as the attachment is in it.
 */
export function createAttachmentActions(context, spaceId) {
	const { stores, uploads, uploadQueue, runExclusive } = context;
	const recordActions = context.getRecordActions(spaceId);

	function writeRecord(entity, { id }, { changeItem, queueChange }) {
		if (entity !== 'attachment') return queueChange();
		return runExclusive(() => {
			const item = uploads.getItem(id);
			return item ? changeItem(item) : queueChange();
		});
	}

	return {
		...recordActions,

		/**
		 * Encrypts and queues `bytes`, and returns the record. `values` are
		 * `{ patientId, kind, title, mime, sourceSections? }`. A refused file is a FileError.
		 */
		async createAttachment(values, bytes) {
			const id = await runExclusive(() => uploadQueue.addItem(spaceId, values, bytes));
			return stores.records.getState().getTable(spaceId, 'attachment').getRecord(id);
		},

		updateRecord: (entity, openedRecord, values) =>
			writeRecord(entity, openedRecord, {
				changeItem: (item) => uploadQueue.renameItem(item, values.title),
				queueChange: () => recordActions.updateRecord(entity, openedRecord, values),
			}),

		deleteRecord: (entity, openedRecord) =>
			writeRecord(entity, openedRecord, {
				changeItem: uploadQueue.deleteItem,
				queueChange: () => recordActions.deleteRecord(entity, openedRecord),
			}),
	};
}
