import { isImage } from '@curvalis/domain/attachments/fileTypes';
import { THUMBNAIL_SIDE } from '@curvalis/domain/attachments/imageSizes';

import {
	getOriginalName,
	getThumbnailName,
	listUnsentFileIds,
	parseFileId,
} from '../../storage/attachmentFileNames.js';
import { resizeImage } from '../../storage/resizeImage.js';
import { withTemporaryFile } from '../../storage/temporaryFileAccess.js';

/** Loads the names of the attachments' encrypted files into `stores.files`, and keeps them equal. */
export async function loadAttachmentFiles({ services, storage, stores, uploads, rejected }) {
	const names = new Set(await storage.files.listNames());
	const publishNames = () => stores.files.setState({ names: new Set(names) });
	publishNames();

	function isConfirmed(fileId) {
		const [spaceId, id] = fileId.split('_');
		return Boolean(
			stores.records.getState().getTable(spaceId, 'attachment').getConfirmedRecord(id),
		);
	}

	async function writeFile(name, bytes) {
		await storage.files.writeFile(name, bytes);
		names.add(name);
	}

	return {
		hasFile: (attachment) => names.has(getOriginalName(attachment)),

		/** Returns the bytes of a thumbnail, or null for a PDF or an image that cannot be decoded. */
		async createThumbnail({ mime }, bytes) {
			if (!isImage({ mime })) return null;
			const [{ value: thumbnail }] = await Promise.allSettled([
				withTemporaryFile(services.temporaryFiles, bytes, (uri) =>
					resizeImage(services, { uri, mime }, THUMBNAIL_SIDE),
				),
			]);
			return thumbnail?.bytes ?? null;
		},

		async writeFiles(attachment, { bytes, thumbnail }) {
			// The original goes last, because its presence stands for both.
			if (thumbnail) await writeFile(getThumbnailName(attachment), thumbnail);
			await writeFile(getOriginalName(attachment), bytes);
			publishNames();
		},

		/**
		 * Deletes the files that belong to neither a cached record nor unsent work. Files thus follow
		 * their records, whatever removed those.
		 */
		async deleteUnusedFiles() {
			if (!stores.records.getState().loadedEntities.includes('attachment')) return;
			const unsentFileIds = new Set(
				listUnsentFileIds({
					uploadItems: uploads.listItemsOfAnyVersion(),
					rejectedItems: rejected.listItems(),
				}),
			);
			const isUsed = (fileId) => unsentFileIds.has(fileId) || isConfirmed(fileId);
			const unusedNames = [...names].filter((name) => !isUsed(parseFileId(name)));
			for (const name of unusedNames) {
				await storage.files.deleteFile(name);
				names.delete(name);
			}
			if (unusedNames.length > 0) publishNames();
		},
	};
}
