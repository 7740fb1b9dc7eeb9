import { canViewRecord } from '@curvalis/domain/permissions/filterRecord';

/** How long after a cancelled upload the server might still commit the bytes that it received. */
const COMMIT_GRACE_MS = 60_000;

/**
 * Returns `observePull()`, to be called before each pull's request. It returns a function
 * that brings the upload queue and the files in line with the cache once that holds the page.
 */
export function createPullObserver(context) {
	const { services, userId, cache, uploads, uploadQueue, files, runExclusive } = context;

	/** Sends as ordinary changes what the user did to the attachment during its upload. */
	async function completeItem({ id, spaceId, change, isRenamed, deletedAt }, record) {
		const { deleteRecord, updateRecord } = context.getRecordActions(spaceId);
		if (deletedAt) await deleteRecord('attachment', record);
		else if (isRenamed) await updateRecord('attachment', record, { title: change.payload.title });
		await uploads.removeItems([id]);
	}

	async function reconcileItem(item, { spaces, isRecordOverdue }) {
		const { id, spaceId, change } = item;
		const space = spaces.find((candidate) => candidate.id === spaceId);
		const record = cache.getCollection(spaceId, 'attachment').getRecord(id);

		if (!space || !canViewRecord(space, 'attachment', change.payload)) {
			await uploadQueue.rejectItem(id, 'forbidden');
		} else if (record?.authorId === userId) {
			await completeItem(item, record);
		} else if (isRecordOverdue && item.deletedAt) {
			await uploads.removeItems([id]);
		} else if (isRecordOverdue) {
			// It was deleted on the server, or lost in a restore. Announcing it again tells which.
			await uploadQueue.updateItem(id, { isStored: false });
		}
	}

	function isSettled({ isStored, deletedAt }) {
		if (isStored) return true;
		return deletedAt !== null && services.clock.now() - new Date(deletedAt) > COMMIT_GRACE_MS;
	}

	return function observePull() {
		const settledIds = new Set(
			uploads
				.listItems()
				.filter(isSettled)
				.map(({ id }) => id),
		);

		return function reconcileAttachments({ spaces, hasMore }) {
			return runExclusive(async () => {
				for (const item of uploads.listItems()) {
					const isRecordOverdue = !hasMore && settledIds.has(item.id);
					await reconcileItem(item, { spaces, isRecordOverdue });
				}
				await files.deleteUnusedFiles();
			});
		};
	};
}
