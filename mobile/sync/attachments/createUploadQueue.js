import { buildCreateChange } from '@curvalis/domain/sync/buildChange';
import { parseValues } from '@curvalis/domain/sync/parseValues';

import { checkFile } from '../../storage/checkFile.js';
import { buildRejectedChange } from '../rejectedItems.js';
import { buildUploadItem } from './uploadItems.js';

/** Returns the changes to the upload queue. The caller holds the attachments' mutex. */
export function createUploadQueue({ services, uploads, rejected, files }) {
	const getCurrentTime = () => services.clock.now().toISOString();

	/** Does nothing if the item has left the queue in the meantime. */
	async function updateItem(id, fields) {
		const item = uploads.getItem(id);
		if (item) await uploads.putItems([{ ...item, ...fields }]);
	}

	return {
		updateItem,

		/** Returns the id of the new attachment. */
		async addItem(spaceId, values, bytes) {
			const file = { mime: values.mime, sizeBytes: bytes.length };
			checkFile(file);
			const item = buildUploadItem(
				buildCreateChange({
					id: services.createId(),
					spaceId,
					entity: 'attachment',
					entityId: services.createId(),
					values: { ...values, ...file },
					createdAt: getCurrentTime(),
				}),
			);
			await files.writeFiles(item, { bytes, thumbnail: await files.createThumbnail(file, bytes) });
			await uploads.putItems([item]);
			return item.id;
		},

		renameItem({ id, change }, title) {
			const payload = parseValues('attachment', { ...change.payload, title });
			return updateItem(id, { change: { ...change, payload }, isRenamed: true });
		},

		/** An announced item stays, hidden, until a pull shows whether the server stored it. */
		async deleteItem({ id, isAnnounced }) {
			if (isAnnounced) await updateItem(id, { deletedAt: getCurrentTime() });
			else await uploads.removeItems([id]);
			await files.deleteUnusedFiles();
		},

		/** Moves the item to "Not sent", unless the user has deleted it. */
		async rejectItem(id, reason) {
			const item = uploads.getItem(id);
			if (item && !item.deletedAt) {
				await rejected.putItems([
					buildRejectedChange(item, { reason, rejectedAt: getCurrentTime() }),
				]);
			}
			await uploads.removeItems([id]);
		},
	};
}
